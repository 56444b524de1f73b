import { range } from 'es-toolkit';
import { DAY } from '../../domain/time';
import { JOBS } from '../../functions/src/areas';
import { createFunctions, SCHEDULE_CONCURRENCY } from '../../functions/src/createFunctions';
import { transact } from '../../functions/src/core/commit';
import { enqueue } from '../../functions/src/jobs/enqueue';
import { checkMarket } from '../model/invariants';
import { market } from '../support/serverTest';

const runSchedule = () => createFunctions(market.backend).schedule.run({});

afterEach(() => jest.restoreAllMocks());

test('the schedule runs SCHEDULE_CONCURRENCY jobs at a time', async () => {
  let activeCount = 0;
  const activeCounts = [];
  jest.spyOn(JOBS, 'tickEvent').mockImplementation(async () => {
    activeCount += 1;
    activeCounts.push(activeCount);
    await new Promise(setImmediate);
    activeCount -= 1;
  });
  const jobCount = 3 * SCHEDULE_CONCURRENCY;
  await transact(market.backend, async commit => {
    for (const index of range(jobCount)) enqueue(commit, 'tickEvent', { eventId: `event${index}` });
  });

  await runSchedule();

  expect(activeCounts).toHaveLength(jobCount);
  expect(Math.max(...activeCounts)).toBe(SCHEDULE_CONCURRENCY);
});

test('concurrent jobs for the engagements of one event complete it once', async () => {
  const [organizer, provider] = [await market.join('owner'), await market.join('vendor')];
  const event = await market.publish(organizer, { needs: ['catering', 'catering'] });
  const engagementIds = [];
  for (const needId of event.needIds) {
    const { id: engagementId } = await market.accept(organizer, await market.bid(provider, needId));
    await organizer.pay(engagementId);
    await provider.call('confirmBooking', { engagementId });
    engagementIds.push(engagementId);
  }
  await market.start(event);
  for (const engagementId of engagementIds) await provider.call('markDelivered', { engagementId });
  await market.travelTo(event.startAt + 6 * DAY);

  market.skew += 2 * DAY;
  await runSchedule();

  expect(await market.get('users', organizer.id)).toMatchObject({ eventsCompleted: 1 });
  await market.settle();
  await checkMarket(market);
});
