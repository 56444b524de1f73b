import { FieldValue } from 'firebase-admin/firestore';
import {
  otherSide,
  partyId,
  reviewId,
  type Engagement,
  type Review,
} from '../../../domain/model/engagements';
import { personOf } from '../../../domain/model/people';
import { reviewsShowAt } from '../../../domain/workflow';
import type { Commit } from '../core/commit';
import type { Handler } from '../core/handlers';
import { openOwnEngagement } from '../events/dossier';
import { enqueue } from '../jobs/enqueue';
import { engagementJob } from './engagementJob';
import { makeMove, tell } from './moves';

export const writeReview: Handler<'writeReview'> = async (commit, { engagementId, ...verdict }) => {
  const { db, user, now } = commit;
  const { dossier, engagement, side } = await openOwnEngagement(commit, engagementId);
  const waiting = await hiddenReview(commit, engagement);
  makeMove(dossier, engagement, 'review', side);
  engagement.reviewedBy.push(side);

  const review: Review = {
    ...verdict,
    id: reviewId(engagement, side),
    engagementId,
    fromId: user.id,
    toId: partyId(engagement, otherSide(side)),
    from: personOf(user),
    category: engagement.category,
    revealed: false,
    createdAt: now,
  };
  if (waiting) reveal(commit, waiting);
  if (waiting || now >= reviewsShowAt(engagement)) reveal(commit, review);
  else commit.set(db.doc('reviews', review.id), review);
};

export const revealReviews = engagementJob(async (dossier, engagement) => {
  const { commit } = dossier;
  if (commit.now < reviewsShowAt(engagement)) return;
  const waiting = await hiddenReview(commit, engagement);
  if (!waiting) return;
  reveal(commit, waiting);
  for (const author of engagement.reviewedBy)
    tell(dossier, engagement, otherSide(author), 'review_revealed');
});

/** The first review, while it waits for the second. */
async function hiddenReview(commit: Commit, engagement: Engagement) {
  const [author] = engagement.reviewedBy;
  const first =
    author && (await commit.get(commit.db.doc('reviews', reviewId(engagement, author))));
  return first?.revealed ? undefined : first;
}

function reveal(commit: Commit, review: Review) {
  commit.set(commit.db.doc('reviews', review.id), { ...review, revealed: true });
  commit.update(commit.db.doc('users', review.toId), {
    ratingSum: FieldValue.increment(review.stars),
    ratingCount: FieldValue.increment(1),
  });
  enqueue(commit, 'refreshReputation', { userId: review.toId });
}
