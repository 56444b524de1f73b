import { otherSide, sideOf, type Engagement } from '../../../domain/model/engagements';
import { nextMove, refusalOfMove, type Move } from '../../../domain/workflow';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';

/** An engagement as the signed-in party sees it. Every part of Engagement Detail takes one. */
export function useBooking(engagement: Engagement) {
  const format = useFormat();
  const now = useNow();
  const side = sideOf(engagement, useMe().id)!;
  const other = engagement[otherSide(side)];
  return {
    engagement,
    subject: { engagementId: engagement.id },
    side,
    now,
    other,
    otherName: format.name(other),
    next: nextMove(engagement, side, now),
    can: (move: Move) => refusalOfMove(engagement, move, side, now) === null,
    money: (amount: number) => format.money(amount, engagement.currency),
  };
}

export type Booking = ReturnType<typeof useBooking>;
