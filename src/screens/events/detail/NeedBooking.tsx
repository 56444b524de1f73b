import { useNavigation } from '@react-navigation/native';
import { dueOn } from '../../../../domain/ledger';
import type { Engagement } from '../../../../domain/model/engagements';
import { Button } from '../../../components/Button';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslator } from '../../../hooks/useTranslator';

/** The provider and price of a filled need, with links to its booking and to any payment due. */
export function NeedBooking({ engagement }: { engagement: Engagement }) {
  const t = useTranslator();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: engagementId, provider, price, currency, reconfirmFrom } = engagement;
  const due = dueOn(engagement, Date.now());
  return (
    <>
      <Row spread>
        <Text weight="medium">{format.name(provider)}</Text>
        <Text size="heading" weight="bold">
          {format.money(price, currency)}
        </Text>
      </Row>
      {reconfirmFrom && (
        <Fact icon="calendar-question" tone="warning">
          {t('events.need.reconfirming')}
        </Fact>
      )}
      <Row wrap>
        {due && !due.heldBy && (
          <Button
            compact
            needsConnection
            kind="outlined"
            label={t(
              due.kind === 'deposit' ? 'bookings.moves.payDeposit' : 'bookings.moves.payBalance',
            )}
            onPress={() => navigation.navigate('Payment', { engagementId })}
          />
        )}
        <Button
          compact
          kind="plain"
          label={t('offers.viewBooking')}
          onPress={() => navigation.navigate('EngagementDetail', { engagementId })}
        />
      </Row>
    </>
  );
}
