/**
 * The field paths, sorted, of queries that use only `==` and `in`. Firestore serves these by merging
 * single-field indexes, but the emulator reports a composite index for each.
 */
export const EQUALITY_ONLY_QUERIES = {
  bids: [
    ['changed', 'providerId', 'status'],
    ['eventId', 'ownerId', 'status'],
    ['ownerId', 'providerId', 'status'],
    ['providerId', 'status'],
  ],
  blocks: [['blocked.id', 'blockerId']],
  engagements: [
    ['balancePaid', 'providerId', 'status'],
    ['eventId', 'ownerId'],
    ['eventId', 'ownerId', 'reconfirmFrom', 'status'],
    ['eventId', 'ownerId', 'status'],
    ['providerId', 'status'],
  ],
  events: [['ownerId', 'status']],
  matches: [
    ['eventId', 'providerId'],
    ['open', 'providerId'],
    ['ownerId', 'providerId'],
  ],
  payments: [['eventId', 'status']],
  reviews: [
    ['engagementId', 'fromId'],
    ['engagementId', 'revealed', 'toId'],
  ],
  threads: [['engagementId', 'userId']],
};
