import { onSnapshot } from 'firebase/firestore';
import { documentIn } from './sources';

jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: jest.fn() }));
jest.mock('./connection', () => ({ connection: () => ({}) }));
jest.mock('../storage/cache', () => ({}));

const EVENT = { title: 'Garden party' };

/** What a document listener reports for a sequence of SDK snapshots. */
function getReportedValues(...snapshots) {
  const values = [];
  documentIn('events', 'garden').watch(value => values.push(value), jest.fn());
  const [, , emitSnapshot] = onSnapshot.mock.lastCall;
  for (const { data, fromCache } of snapshots)
    emitSnapshot({ exists: () => data !== undefined, data: () => data, metadata: { fromCache } });
  return values;
}

test('a document that the SDK cached, possibly for another account, is not reported', () => {
  expect(getReportedValues({ data: EVENT, fromCache: true })).toEqual([]);
});

test('a document that the server lacks is reported as null', () => {
  expect(getReportedValues({ fromCache: true }, { fromCache: false })).toEqual([null]);
});

test('a local write after the first server snapshot is reported', () => {
  const renamed = { title: 'Picnic' };
  expect(
    getReportedValues({ data: EVENT, fromCache: false }, { data: renamed, fromCache: true }),
  ).toEqual([EVENT, renamed]);
});
