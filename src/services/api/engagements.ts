import type { Side } from '../../../domain/model/engagements';
import { UNDELIVERED, WORKFLOW } from '../../../domain/workflow';
import { caller } from './call';
import { documentIn, listIn, type Filter } from './sources';

export const engagementById = (engagementId: string) => documentIn('engagements', engagementId);

/** Someone's engagements on one side. Unfinished ones come soonest first, the rest latest first. */
export function engagementsOf(userId: string, side: Side) {
  const mine: Filter = [side === 'organizer' ? 'ownerId' : 'providerId', '==', userId];
  const list = (direction: 'asc' | 'desc', ...filters: Filter[]) =>
    listIn('engagements', [mine, ...filters], ['event.startAt', direction]);
  return {
    active: list('asc', ['status', 'in', [...UNDELIVERED, 'delivered']]),
    balanceDue: list(
      'asc',
      ['status', 'in', WORKFLOW.payBalance.from],
      ['balancePaid', '==', false],
    ),
    completed: list('desc', ['status', '==', 'completed']),
    cancelled: list('desc', ['status', '==', 'cancelled']),
  };
}

/** The cancelled engagements of `providerId` that were created at or after `createdFrom`. */
export const listCancelledEngagements = (providerId: string, createdFrom: number) =>
  listIn(
    'engagements',
    [
      ['providerId', '==', providerId],
      ['status', '==', 'cancelled'],
      ['createdAt', '>=', createdFrom],
    ],
    ['createdAt', 'desc'],
  );

export const confirmBooking = caller('confirmBooking');
export const reconfirm = caller('reconfirm');
export const markDelivered = caller('markDelivered');
export const confirmComplete = caller('confirmComplete');
export const cancelEngagement = caller('cancelEngagement');
export const reportProblem = caller('reportProblem');
export const withdrawProblem = caller('withdrawProblem');
export const concedeProblem = caller('concedeProblem');
