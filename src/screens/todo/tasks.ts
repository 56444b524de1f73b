import { t } from 'i18next';
import { linkTo } from '../../../domain/links';
import type { Bid } from '../../../domain/model/bids';
import { otherSide, type Engagement, type Side } from '../../../domain/model/engagements';
import type { PublishedNeed } from '../../../domain/model/events';
import { balanceOf } from '../../../domain/money';
import { nextMove, type Move } from '../../../domain/workflow';
import type { Format } from '../../hooks/useFormat';
import { CATEGORY_ICONS, type IconName } from '../../theme/symbols';

/** Something that waits on the reader, in their words, with the link to where it is done. */
export interface Task {
  id: string;
  icon: IconName;
  title: string;
  subtitle: string;
  path: string;
  /** Holds nobody up, so it comes after the rest. */
  canWait?: boolean;
}

const MOVE_ICONS = {
  reconfirm: 'calendar-alert',
  payDeposit: 'credit-card-outline',
  confirmBooking: 'calendar-check-outline',
  markDelivered: 'flag-checkered',
  confirmComplete: 'check-decagram-outline',
  payBalance: 'credit-card-outline',
  review: 'star-outline',
} satisfies Partial<Record<Move, IconName>>;

const isTask = (move: Move): move is keyof typeof MOVE_ICONS => move in MOVE_ICONS;

export function stepTasks(engagement: Engagement, side: Side, format: Format): Task[] {
  const move = nextMove(engagement, side, Date.now())?.move;
  if (!move || !isTask(move)) return [];
  const { id, event, price, depositAmount, currency } = engagement;
  const amounts = {
    deposit: format.money(depositAmount, currency),
    balance: format.money(balanceOf(price), currency),
  };
  return [
    {
      id,
      icon: MOVE_ICONS[move],
      title: t(`todo.moves.${move}`, amounts),
      subtitle: `${format.name(engagement[otherSide(side)])} · ${event.title}`,
      path: linkTo.engagement(id),
      canWait: move === 'review',
    },
  ];
}

export const offersTask = ({ id, category, bidCount, event }: PublishedNeed): Task => ({
  id,
  icon: CATEGORY_ICONS[category],
  title: t('todo.offers', { count: bidCount }),
  subtitle: `${t(`common.categories.${category}`)} · ${event.title}`,
  path: linkTo.offers(id),
});

export const revisionTask = (bid: Bid, format: Format): Task => ({
  id: bid.id,
  icon: 'swap-horizontal',
  title: t(bid.history.at(-1)?.kind === 'took' ? 'todo.agreed' : 'todo.revised', {
    price: format.money(bid.price, bid.currency),
  }),
  subtitle: `${format.name(bid.provider)} · ${bid.event.title}`,
  path: linkTo.offers(bid.needId),
});

export function bidTask(bid: Bid, format: Format): Task {
  const { id, counterPrice, currency } = bid;
  const subtitle = `${format.name(bid.organizer)} · ${bid.event.title}`;
  const task = { id, subtitle, path: linkTo.request(bid.needId) };
  if (counterPrice === null) return { ...task, icon: 'calendar-alert', title: t('todo.moved') };
  const price = format.money(counterPrice, currency);
  return { ...task, icon: 'swap-horizontal', title: t('todo.countered', { price }) };
}
