import { useNavigation } from '@react-navigation/native';
import type { Bid } from '../../../domain/model/bids';
import { acceptBids, asSeen } from '../../services/api/offers';

/** Books offers exactly as they were seen, then opens the first deposit, which leads to the rest. */
export function useAccept() {
  const navigation = useNavigation();
  return async (offers: Bid[]) => {
    const [first] = offers;
    if (!first) return;
    await acceptBids({ eventId: first.eventId, bids: offers.map(asSeen) });
    navigation.navigate('Payment', { engagementId: first.id });
  };
}
