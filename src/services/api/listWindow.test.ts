import { range } from 'es-toolkit';
import fc from 'fast-check';
import { FakeList } from '../../../test/support/fakeList';
import { ListWindow } from './listWindow';

jest.useFakeTimers();
jest.mock('../storage/cache', () => ({ writeCache: jest.fn() }));

const PAGE_SIZE = 3;

/** Watches a window on a list of `storedRowCount` rows, as `usePaged` does. */
class Reader {
  rowCount = PAGE_SIZE;
  onData = jest.fn();
  onError = jest.fn();

  constructor(storedRowCount) {
    this.list = new FakeList(range(storedRowCount).map(id => ({ id, rank: id })));
    this.listWindow = new ListWindow(this.list, PAGE_SIZE);
    this.resubscribe();
  }

  get rows() {
    return this.onData.mock.lastCall[0];
  }

  resubscribe() {
    this.unsubscribe?.();
    this.unsubscribe = this.listWindow.getSource(this.rowCount).watch(this.onData, this.onError);
  }

  disconnect() {
    this.unsubscribe();
    jest.runAllTicks();
  }

  requestPage() {
    this.rowCount += PAGE_SIZE;
    this.resubscribe();
  }

  failListener(error) {
    [...this.list.listeners].at(-1)?.onError(error);
  }

  runUntilIdle() {
    do jest.runAllTimers();
    while (this.list.answerListeners() > 0);
  }
}

function loadPages(pageCount, storedRowCount = 20) {
  const reader = new Reader(storedRowCount);
  reader.runUntilIdle();
  while (reader.rowCount < pageCount * PAGE_SIZE) {
    reader.requestPage();
    reader.runUntilIdle();
  }
  return reader;
}

test('growing reads each row once', () => {
  const { rows, list } = loadPages(4);
  expect(rows).toHaveLength(12);
  expect(list.readCount).toBe(12);
});

test('rows inserted at the head reread only the first page, once', () => {
  const reader = loadPages(4);
  reader.list.readCount = 0;
  for (const id of [-1, -2, -3]) {
    reader.list.setRow({ id, rank: id });
    reader.runUntilIdle();
  }
  expect(reader.list.readCount).toBe(PAGE_SIZE + 1);
});

test('a row that changes without moving rereads no page', () => {
  const reader = loadPages(4);
  reader.list.setRow({ id: 4, rank: 4, isSeen: true });
  reader.runUntilIdle();
  expect(reader.rows[4].isSeen).toBe(true);
  expect(reader.list.readCount).toBe(12);
});

test('a source has the cache key of the same rows from the list', () => {
  const { listWindow, list } = loadPages(1);
  expect(listWindow.getSource(20).key).toBe(list.first(20).key);
});

test('unsubscribing closes every listener', () => {
  const reader = loadPages(4);
  reader.disconnect();
  expect(reader.list.listeners.size).toBe(0);
});

test("one page's error is reported, and closes the other pages", () => {
  const reader = loadPages(4);
  const error = new Error('permission-denied');
  reader.failListener(error);
  expect(reader.onError.mock.calls).toEqual([[error]]);
  expect(reader.list.listeners.size).toBe(0);
});

describe('under any sequence of writes, page requests, errors and reconnections', () => {
  const id = fc.nat(24);
  const createStep = (name, fields) => fc.record({ name: fc.constant(name), ...fields });
  const step = fc.oneof(
    { weight: 6, arbitrary: createStep('setRow', { id, rank: fc.integer({ min: -2, max: 20 }) }) },
    { weight: 3, arbitrary: createStep('deleteRow', { id }) },
    { weight: 6, arbitrary: createStep('answerListeners') },
    { weight: 2, arbitrary: createStep('requestPage') },
    { weight: 2, arbitrary: createStep('resubscribe') },
    createStep('disconnect'),
    createStep('failListener'),
  );
  const scenario = fc.record({
    storedRowCount: fc.nat(20),
    pageCount: fc.integer({ min: 1, max: 5 }),
    steps: fc.array(step, { maxLength: 40, size: 'max' }),
  });

  function runStep(reader, { name, id, rank }) {
    if (name === 'setRow') reader.list.setRow({ id, rank });
    else if (name === 'deleteRow') reader.list.deleteRow(id);
    else if (name === 'answerListeners') reader.list.answerListeners();
    else reader[name]();
    jest.runAllTimers();
  }

  const getExpectedRows = ({ list, rowCount }) => list.rows.slice(0, rowCount);
  const assertProperty = check => fc.assert(fc.property(scenario, check), { numRuns: 500 });

  test('every report holds exactly the first rows of the list', () => {
    assertProperty(({ storedRowCount, pageCount, steps }) => {
      const reader = loadPages(pageCount, storedRowCount);
      reader.onData.mockImplementation(rows => expect(rows).toEqual(getExpectedRows(reader)));
      steps.forEach(step => runStep(reader, step));
    });
  });

  test('a subscribed window reports every change', () => {
    assertProperty(({ storedRowCount, pageCount, steps }) => {
      const reader = loadPages(pageCount, storedRowCount);
      steps.forEach(step => runStep(reader, step));
      if (reader.list.listeners.size === 0) reader.resubscribe();
      reader.runUntilIdle();
      expect(reader.rows).toEqual(getExpectedRows(reader));
    });
  });
});
