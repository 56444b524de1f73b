import { sortTasks } from './sortTasks';

test.each([
  ['payDeposit', 'confirmComplete'],
  ['confirmBooking', 'payBalance'],
  ['payBalance', 'reviewOffers'],
  ['reviewOffers', 'review'],
])('%s precedes %s for an earlier event', (urgentKind, otherKind) => {
  const urgentTask = { kind: urgentKind, eventStartAt: 2 };
  const otherTask = { kind: otherKind, eventStartAt: 1 };
  expect(sortTasks([otherTask, urgentTask])).toEqual([urgentTask, otherTask]);
});

test('steps before delivery are sorted by event start, on either side', () => {
  const laterDeposit = { kind: 'payDeposit', eventStartAt: 2 };
  const earlierConfirmation = { kind: 'confirmBooking', eventStartAt: 1 };
  expect(sortTasks([laterDeposit, earlierConfirmation])).toEqual([
    earlierConfirmation,
    laterDeposit,
  ]);
});
