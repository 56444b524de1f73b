import type { Bid } from '../../../domain/model/bids';
import { coverageOf, HOUR } from '../../../domain/time';
import type { Format } from '../../hooks/useFormat';

const TENTH = HOUR / 10;

/** How much of the event an offer covers. Rounding never makes a part read as the whole. */
export function hoursCovered(
  bid: Pick<Bid, 'availableFrom' | 'availableTo' | 'event'>,
  format: Format,
) {
  const [covered, length] = [coverageOf(bid, bid.event), bid.event.endAt - bid.event.startAt];
  const whole = covered === length;
  const count = Math.ceil(length / TENTH) / 10;
  const figures = {
    count,
    hours: format.number(count),
    covered: format.number(whole ? count : Math.floor(covered / TENTH) / 10),
  };
  const share = format.t('offers.coverage.share', figures);
  return {
    whole,
    share,
    sentence: whole
      ? format.t('offers.coverage.whole')
      : format.t('offers.coverage.part', { share }),
  };
}
