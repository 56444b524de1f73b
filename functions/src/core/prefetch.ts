import type { DocumentReference } from 'firebase-admin/firestore';
import type { ActionName, InputOf } from '../../../domain/actions';
import { matchId } from '../../../domain/model/bids';
import { threadId } from '../../../domain/model/chat';
import { eventIdOf, needIdOf } from '../../../domain/model/events';
import { interestId } from '../../../domain/model/listings';
import { blockId } from '../../../domain/model/people';
import { phoneCodeOf } from '../accounts/phone';
import { listCapacityRefs } from '../offers/capacity';
import type { Database } from './database';
import { getUsageRef } from './rates';

type ListRefs<Input> = (db: Database, input: Input, userId: string) => DocumentReference<unknown>[];

const listEventRefs: ListRefs<{ eventId: string }> = (db, { eventId }) => [
  db.doc('events', eventId),
];
const listBidRefs: ListRefs<{ bidId: string }> = (db, { bidId }) => [db.doc('bids', bidId)];
const listEngagementRefs: ListRefs<{ engagementId: string }> = (db, { engagementId }) => [
  db.doc('engagements', engagementId),
];
const listSettingsRefs: ListRefs<unknown> = (db, _, userId) => [db.doc('providerSettings', userId)];
const listPhotoRefs: ListRefs<{ photoId?: string; albumId?: string | null }> = (db, input) => [
  ...(input.photoId ? [db.doc('photos', input.photoId)] : []),
  ...(input.albumId ? [db.doc('albums', input.albumId)] : []),
];

/**
 * The documents that a handler reads and whose ids follow from the request. They are fetched in the
 * round trip that reads the caller's account. An entry affects latency only, never the result.
 */
const PREFETCHED_REFS: { [Name in ActionName]?: ListRefs<InputOf<Name>> } = {
  saveProfile: (db, { service }, userId) => (service ? [db.doc('providerProfiles', userId)] : []),
  sendPhoneCode: (db, _, userId) => [phoneCodeOf(db, userId)],
  tryPhoneCode: (db, _, userId) => [phoneCodeOf(db, userId)],
  report: (db, { target: { kind, id } }) =>
    kind === 'person' ? [db.doc('profiles', id), db.doc('providerProfiles', id)] : [],
  setBlocked: (db, { userId: otherId }, userId) => [
    db.doc('users', otherId),
    db.doc('blocks', blockId(userId, otherId)),
  ],
  setInterest: (db, { eventId }, userId) => [
    db.doc('listings', eventId),
    db.doc('interests', interestId(eventId, userId)),
  ],

  saveDraft: (db, { eventId, plan, basePlans }, userId) => {
    const isNew = basePlans?.length === 0;
    const needRefs = plan.needs.map(({ key }) => db.need(needIdOf(eventId, key)));
    return [
      db.doc('events', eventId),
      ...(isNew ? [getUsageRef(db, userId, 'newDraft')] : needRefs),
    ];
  },
  deleteDraft: (db, { eventId, basePlans }) => [
    db.doc('events', eventId),
    ...(basePlans?.at(-1)?.needs ?? []).map(({ key }) => db.need(needIdOf(eventId, key))),
  ],
  publishEvent: listEventRefs,
  editEvent: listEventRefs,
  closeNeed: (db, { needId }) => [db.doc('events', eventIdOf(needId)), db.need(needId)],
  cancelEvent: listEventRefs,
  completeEvent: listEventRefs,

  submitBid: (db, { bidId, needId }, userId) => [
    db.doc('bids', bidId),
    db.need(needId),
    db.doc('matches', matchId(needId, userId)),
  ],
  reviseBid: listBidRefs,
  keepBid: listBidRefs,
  withdrawBid: listBidRefs,
  declineBid: listBidRefs,
  proposePrice: listBidRefs,
  markBidsSeen: (db, { bids }) => bids.map(({ bidId }) => db.doc('bids', bidId)),
  acceptBids: (db, { eventId, bids }) => [
    db.doc('events', eventId),
    ...bids.map(({ bidId }) => db.doc('bids', bidId)),
  ],
  sendMessage: (db, { bidId, messageId }, userId) => [
    db.doc('bids', bidId),
    db.messages(bidId).doc(messageId),
    db.doc('threads', threadId(bidId, userId)),
  ],

  setPaused: (db, _, userId) => [db.doc('providerProfiles', userId)],
  setCapacity: listSettingsRefs,
  setDaysBlocked: listSettingsRefs,
  saveTemplate: listSettingsRefs,
  deleteTemplate: listSettingsRefs,

  confirmBooking: listEngagementRefs,
  reconfirm: (db, { engagementId }, userId) => [
    db.doc('engagements', engagementId),
    ...listCapacityRefs(db, userId),
  ],
  markDelivered: listEngagementRefs,
  confirmComplete: listEngagementRefs,
  cancelEngagement: listEngagementRefs,
  writeReview: listEngagementRefs,
  reportProblem: listEngagementRefs,
  withdrawProblem: listEngagementRefs,
  concedeProblem: listEngagementRefs,

  createIntent: listEngagementRefs,
  confirmPayment: (db, { paymentId }) => [db.doc('payments', paymentId)],
  exportCalendar: listEngagementRefs,
  exportEarnings: (db, _, userId) => [getUsageRef(db, userId, 'largeExport')],

  setAvatar: (db, _, userId) => [getUsageRef(db, userId, 'upload')],
  uploadPhoto: (db, input, userId) => [
    getUsageRef(db, userId, 'upload'),
    ...listPhotoRefs(db, input, userId),
  ],
  movePhoto: listPhotoRefs,
  deletePhoto: listPhotoRefs,
  createAlbum: listPhotoRefs,
  renameAlbum: listPhotoRefs,
  deleteAlbum: listPhotoRefs,
};

export function listPrefetchedRefs<Name extends ActionName>(
  db: Database,
  action: Name,
  input: InputOf<Name>,
  userId: string,
): DocumentReference<unknown>[] {
  return PREFETCHED_REFS[action]?.(db, input, userId) ?? [];
}
