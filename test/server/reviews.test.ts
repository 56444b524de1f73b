import { DAY, MINUTE } from '../../domain/time';
import { stepTime } from '../../domain/workflow';
import { JOBS } from '../../functions/src/areas';
import { market, outcomeOf } from '../support/serverTest';

const review = (actor, engagementId, stars, text = '') =>
  outcomeOf(actor.call('writeReview', { engagementId, stars, text }));
const revealed = () => market.list('reviews', { revealed: true });
const fourteenthDayOf = async id =>
  stepTime(await market.get('engagements', id), 'completed') + 14 * DAY;

async function ratingOf({ id }, collection = 'profiles') {
  await market.settle();
  const { ratingAvg, ratingCount } = await market.get(collection, id);
  return `${ratingAvg} from ${ratingCount}`;
}

test('a review is hidden and uncounted until the other side writes one', async () => {
  const { organizer, provider, engagementId } = await market.booking('completed');

  await review(organizer, engagementId, 4, 'Lovely food');
  expect(await revealed()).toEqual([]);
  expect(await ratingOf(provider)).toBe('0 from 0');

  await review(provider, engagementId, 5);
  expect(await revealed()).toHaveLength(2);
  expect(await ratingOf(provider)).toBe('4 from 1');
  expect(await ratingOf(organizer)).toBe('5 from 1');
});

test('a rating is the mean of the revealed reviews', async () => {
  const provider = await market.join('vendor');
  for (const [stars, answered] of [
    [5, true],
    [2, true],
    [1, false],
  ]) {
    const { organizer, engagementId } = await market.booking('completed', { provider });
    await review(organizer, engagementId, stars);
    if (answered) await review(provider, engagementId, 3);
  }
  expect(await ratingOf(provider, 'providerProfiles')).toBe('3.5 from 2');
});

test('a lone review shows after 14 days, once, and a later one shows at once', async () => {
  const { organizer, provider, engagementId } = await market.booking('completed');
  await review(organizer, engagementId, 3);
  const due = await fourteenthDayOf(engagementId);

  await market.travelTo(due - MINUTE);
  await JOBS.revealReviews(market.backend, { engagementId });
  expect(await revealed()).toEqual([]);

  await market.travelTo(due);
  expect(await revealed()).toHaveLength(1);
  await JOBS.revealReviews(market.backend, { engagementId });
  expect(await market.list('notifications', { type: 'review_revealed' })).toMatchObject([
    { userId: provider.id },
  ]);
  expect((await market.get('engagements', engagementId)).waitingOn).not.toContain(provider.id);

  await review(provider, engagementId, 2);
  expect(await ratingOf(organizer)).toBe('2 from 1');
  expect(await ratingOf(provider)).toBe('3 from 1');
});

test('two reviews written at once are both revealed', async () => {
  const { organizer, provider, engagementId } = await market.booking('completed');
  await Promise.all([review(organizer, engagementId, 4), review(provider, engagementId, 5)]);
  expect(await revealed()).toHaveLength(2);
  expect(await ratingOf(provider)).toBe('4 from 1');
});

test('each party gets one review of one to five stars, after completion', async () => {
  const { organizer, engagementId } = await market.booking('delivered');
  expect(await review(organizer, engagementId, 5)).toBe('wrong_step');
  await organizer.call('confirmComplete', { engagementId });

  expect(await review(await market.join('owner'), engagementId, 1)).toBe('not_found');
  expect(await review(organizer, engagementId, 0)).toBe('too_small');
  expect(await review(organizer, engagementId, 6)).toBe('too_large');
  expect(await review(organizer, engagementId, 4.5)).toBe('not_whole');
  expect(await review(organizer, engagementId, 5, '🎉'.repeat(501))).toBe('too_long');
  expect(await review(organizer, engagementId, 5, '🎉'.repeat(500))).toBe('allowed');
  expect(await review(organizer, engagementId, 1)).toBe('wrong_step');
  expect(await market.list('reviews')).toMatchObject([{ stars: 5 }]);
});
