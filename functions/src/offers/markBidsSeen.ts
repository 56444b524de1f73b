import { Refused } from '../../../domain/refusals';
import type { Handler } from '../core/handlers';

export const markBidsSeen: Handler<'markBidsSeen'> = async (commit, { bids: seen }) => {
  const { db, user } = commit;
  const bids = await commit.getAll(...seen.map(({ bidId }) => db.doc('bids', bidId)));
  bids.forEach((bid, index) => {
    if (bid?.ownerId !== user.id) throw new Refused('not_found');
    if (!bid.seenByOrganizer && bid.revision === seen[index]?.revision)
      commit.update(db.doc('bids', bid.id), { seenByOrganizer: true });
  });
};
