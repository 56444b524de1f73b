import type { Bid } from '../../../domain/model/bids';
import { Fact } from '../../components/Fact';
import { Column } from '../../components/Layout';
import { useFormat } from '../../hooks/useFormat';
import { hoursCovered } from './wording';

/** When the provider is available, and how much of the event that covers. */
export function Coverage({ bid }: { bid: Bid }) {
  const format = useFormat();
  const { whole, sentence } = hoursCovered(bid, format);
  const available = { startAt: bid.availableFrom, endAt: bid.availableTo };
  return (
    <Column gap="xs">
      <Fact
        icon={whole ? 'clock-check-outline' : 'clock-alert-outline'}
        tone={whole ? 'success' : 'warning'}
      >
        {sentence}
      </Fact>
      <Fact icon="calendar-outline">{format.span(available, bid.event.place.timeZone)}</Fact>
    </Column>
  );
}
