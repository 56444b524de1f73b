import { hoursAfterMove } from './reconfirmation';

const span = ([startAt, endAt]) => ({ startAt, endAt });

test.each([
  ['only the place changes', [17, 23], [18, 22], [17, 23]],
  ['the whole event moves a day on', [17, 23], [42, 46], [41, 47]],
  ['the event grows longer', [18, 22], [18, 24], [18, 24]],
  ['a one-hour set moves with the start', [19, 20], [42, 50], [43, 44]],
  ['the event shrinks until the set is outside it', [20, 21], [18, 19], [18, 19]],
])('hours for an event from 18 to 22, when %s', (_, [availableFrom, availableTo], moved, hours) => {
  const engagement = {
    availableFrom,
    availableTo,
    reconfirmFrom: span([18, 22]),
    event: span(moved),
  };
  expect(hoursAfterMove(engagement)).toEqual({ availableFrom: hours[0], availableTo: hours[1] });
});
