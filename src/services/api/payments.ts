import type { Engagement } from '../../../domain/model/engagements';
import { WORKFLOW } from '../../../domain/workflow';
import { caller } from './call';
import { documentIn, fetched, listIn, type Filter } from './sources';

type OfEvent = Pick<Engagement, 'ownerId' | 'eventId'>;

const ofEvent = ({ ownerId, eventId }: OfEvent): Filter[] => [
  ['ownerId', '==', ownerId],
  ['eventId', '==', eventId],
];

export const paymentById = (paymentId: string) => documentIn('payments', paymentId);

export const paymentsOn = (engagement: Engagement, userId: string) =>
  listIn(
    'payments',
    [
      [engagement.ownerId === userId ? 'ownerId' : 'providerId', '==', userId],
      ['engagementId', '==', engagement.id],
    ],
    ['createdAt', 'asc'],
  );

/** Cancelled ones too, since money may have moved on them. */
export const bookingsBilledTo = (event: OfEvent) => listIn('engagements', ofEvent(event));

export const payableDeposits = (event: OfEvent) =>
  listIn('engagements', [
    ...ofEvent(event),
    ['status', '==', 'accepted'],
    ['reconfirmFrom', '==', null],
  ]);

export const earningsOf = (providerId: string) => documentIn('earnings', providerId);

export const chargesFor = (providerId: string) =>
  listIn(
    'payments',
    [
      ['providerId', '==', providerId],
      ['chargedAt', '>', 0],
    ],
    ['chargedAt', 'desc'],
  );

export const unpaidBalances = (providerId: string) =>
  listIn('engagements', [
    ['providerId', '==', providerId],
    ['balancePaid', '==', false],
    ['status', 'in', WORKFLOW.payBalance.from],
  ]);

const getPayoutAccount = caller('getPayoutAccount');
export const payoutAccount = fetched('payoutAccount', () => getPayoutAccount({}));

export const createIntent = caller('createIntent');
export const confirmPayment = caller('confirmPayment');
export const startPayoutSetup = caller('startPayoutSetup');
export const exportCalendar = caller('exportCalendar');
export const exportEventPayments = caller('exportEventPayments');
export const exportEarnings = caller('exportEarnings');
