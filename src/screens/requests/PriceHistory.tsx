import type { Bid } from '../../../domain/model/bids';
import { partyId } from '../../../domain/model/engagements';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useTranslator } from '../../hooks/useTranslator';

/** Who named which price, oldest first, for either side to read. An opening bid alone shows nothing. */
export function PriceHistory({ bid }: { bid: Bid }) {
  const t = useTranslator();
  const format = useFormat();
  const me = useMe();
  if (bid.history.length < 2) return null;
  return (
    <Column>
      <Text size="small" weight="semibold">
        {t('requests.history.title')}
      </Text>
      <Column role="list">
        {bid.history.map(({ by, kind, price, currency, at }, index) => (
          <Row key={index} role="listitem">
            <Avatar person={bid[by]} size={32} />
            <Column gap="none" fill>
              <Text size="small">
                {t(`requests.history.${partyId(bid, by) === me.id ? 'mine' : 'theirs'}.${kind}`, {
                  name: format.name(bid[by]),
                  price: format.money(price, currency),
                })}
              </Text>
              <Text size="caption" colour="quiet">
                {format.moment(at)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Column>
  );
}
