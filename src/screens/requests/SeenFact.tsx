import type { Bid } from '../../../domain/model/bids';
import { Fact } from '../../components/Fact';
import { useTranslator } from '../../hooks/useTranslator';

export function SeenFact({ bid }: { bid: Bid }) {
  const t = useTranslator();
  return bid.seenByOrganizer ? (
    <Fact icon="check-all" tone="success">
      {t('requests.bid.seen')}
    </Fact>
  ) : (
    <Fact icon="check" tone="quiet">
      {t('requests.bid.unseen')}
    </Fact>
  );
}
