import { copyOfPlan } from './eventCopy';
import { instantToVenueTime } from './time';

const plan = {
  startAt: Date.parse('2031-01-04T19:00:00+01:00'),
  endAt: Date.parse('2031-01-05T01:00:00+01:00'),
  timeZone: 'Europe/Rome',
};

test('a copy of a coming event keeps its times', () => {
  expect(copyOfPlan(plan, plan.startAt - 1)).toEqual(plan);
});

test('a copy of a past event takes the next such weekday and hour, across a clock change', () => {
  const { startAt, endAt } = copyOfPlan(plan, Date.parse('2031-06-10T12:00:00Z'));
  expect([startAt, endAt].map(instant => instantToVenueTime(instant, plan.timeZone))).toEqual([
    '2031-06-14T19:00',
    '2031-06-15T01:00',
  ]);
});
