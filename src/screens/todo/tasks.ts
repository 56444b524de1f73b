import { t } from 'i18next';
import { linkTo } from '../../../domain/links';
import type { Bid } from '../../../domain/model/bids';
import { otherSide, type Engagement, type Side } from '../../../domain/model/engagements';
import type { PublishedNeed } from '../../../domain/model/events';
import { balanceOf } from '../../../domain/money';
import { nextMove, type OwedMove } from '../../../domain/workflow';
import type { Format } from '../../hooks/useFormat';
import { CATEGORY_ICONS, type IconName } from '../../theme/symbols';
import type { RankedTask } from './sortTasks';

/** Something that waits on the reader, in their words, with the link to where it is done. */
export interface Task extends RankedTask {
  id: string;
  icon: IconName;
  title: string;
  subtitle: string;
  path: string;
}

const MOVE_ICONS = {
  reconfirm: 'calendar-alert',
  payDeposit: 'credit-card-outline',
  confirmBooking: 'calendar-check-outline',
  markDelivered: 'flag-checkered',
  confirmComplete: 'check-decagram-outline',
  payBalance: 'credit-card-outline',
  review: 'star-outline',
} satisfies Record<OwedMove, IconName>;

export function createStepTasks(engagement: Engagement, side: Side, format: Format): Task[] {
  const move = nextMove(engagement, side, Date.now())?.move;
  if (!move) return [];
  const { id, event, price, depositAmount, currency } = engagement;
  const amounts = {
    deposit: format.money(depositAmount, currency),
    balance: format.money(balanceOf(price), currency),
  };
  return [
    {
      id,
      kind: move,
      eventStartAt: event.startAt,
      icon: MOVE_ICONS[move],
      title: t(`todo.moves.${move}`, amounts),
      subtitle: `${format.name(engagement[otherSide(side)])} · ${event.title}`,
      path: linkTo.engagement(id),
    },
  ];
}

export const createOffersTask = ({ id, category, bidCount, event }: PublishedNeed): Task => ({
  id,
  kind: 'reviewOffers',
  eventStartAt: event.startAt,
  icon: CATEGORY_ICONS[category],
  title: t('todo.offers', { count: bidCount }),
  subtitle: `${t(`common.categories.${category}`)} · ${event.title}`,
  path: linkTo.offers(id),
});

export const createRevisionTask = (bid: Bid, format: Format): Task => ({
  id: bid.id,
  kind: 'reviewRevision',
  eventStartAt: bid.event.startAt,
  icon: 'swap-horizontal',
  title: t(bid.history.at(-1)?.kind === 'took' ? 'todo.agreed' : 'todo.revised', {
    price: format.money(bid.price, bid.currency),
  }),
  subtitle: `${format.name(bid.provider)} · ${bid.event.title}`,
  path: linkTo.offers(bid.needId),
});

export function createBidTask(bid: Bid, format: Format): Task {
  const { id, counterPrice, currency } = bid;
  const subtitle = `${format.name(bid.organizer)} · ${bid.event.title}`;
  const task = {
    id,
    kind: 'answerBid' as const,
    eventStartAt: bid.event.startAt,
    subtitle,
    path: linkTo.request(bid.needId),
  };
  if (counterPrice === null) return { ...task, icon: 'calendar-alert', title: t('todo.moved') };
  const price = format.money(counterPrice, currency);
  return { ...task, icon: 'swap-horizontal', title: t('todo.countered', { price }) };
}
