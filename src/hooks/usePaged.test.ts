import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { act } from 'react';
import { FakeList } from '../../test/support/fakeList';
import { renderHook } from '../../test/support/renderHook';
import { openCache } from '../services/storage/cache';
import { useOnline } from '../store/network';
import { usePaged } from './usePaged';

jest.useFakeTimers();
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('../store/network', () => ({ useOnline: jest.fn() }));

const PAGE_SIZE = 3;

const createList = ids => new FakeList(ids.map(id => ({ id, rank: id })));
const insertRows = (list, ids) => ids.forEach(id => list.setRow({ id, rank: id }));

/** Mounts `usePaged` on `list`. A listener gets no answer until `receiveAnswers` is called. */
function mountList(list, { isOnline = true } = {}) {
  useOnline.mockReturnValue(isOnline);
  const hook = renderHook(source => usePaged(source, PAGE_SIZE), list);
  return {
    ...hook,
    getIds: () => hook.getResult().data.map(({ id }) => id),
    loadMore: () => act(() => hook.getResult().loadMore()),
    receiveAnswers: () =>
      act(() => {
        do jest.advanceTimersByTime(10);
        while (list.answerListeners() > 0);
      }),
  };
}

function loadTwoPages(list) {
  const paged = mountList(list);
  paged.receiveAnswers();
  paged.loadMore();
  paged.receiveAnswers();
  return paged;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await openCache('ana');
});

test('loadMore doubles the rows', () => {
  const paged = loadTwoPages(createList(range(10, 20)));

  expect(paged.getIds()).toEqual([10, 11, 12, 13, 14, 15]);
});

test('a row that arrives after loadMore is in the first page when reopened offline', () => {
  const list = createList(range(10, 20));
  const firstVisit = loadTwoPages(list);
  insertRows(list, [9]);
  firstVisit.receiveAnswers();
  firstVisit.unmount();

  const secondVisit = mountList(list, { isOnline: false });

  expect(secondVisit.getIds()).toEqual([9, 10, 11]);
});

test('every loaded row is reachable offline after a page of new rows arrived', () => {
  const list = createList(range(10, 30));
  const firstVisit = loadTwoPages(list);
  firstVisit.loadMore();
  firstVisit.receiveAnswers();
  insertRows(list, [7, 8, 9]);
  firstVisit.receiveAnswers();
  firstVisit.unmount();

  const secondVisit = mountList(list, { isOnline: false });
  secondVisit.loadMore();
  secondVisit.loadMore();

  expect(secondVisit.getIds()).toEqual(range(7, 19));
});

test('returning to a list reads only its first page', () => {
  const list = createList(range(10, 20));
  const paged = loadTwoPages(list);
  paged.rerender(null);
  list.readCount = 0;

  paged.rerender(list);
  paged.receiveAnswers();

  expect(list.readCount).toBe(PAGE_SIZE);
});

describe('while a second page that an earlier visit cached is loading', () => {
  /** `changeList` runs between the two visits. */
  function requestSecondPageAgain(ids, changeList) {
    const list = createList(ids);
    loadTwoPages(list).unmount();
    changeList(list);
    const paged = mountList(list);
    paged.receiveAnswers();
    paged.loadMore();
    return paged;
  }

  test('a new row stays, followed by the cached rows', () => {
    const paged = requestSecondPageAgain(range(10, 20), list => insertRows(list, [9]));

    expect(paged.getIds()).toEqual([9, 10, 11, 12, 13, 14, 15]);
  });

  test('a deleted row does not return', () => {
    const paged = requestSecondPageAgain(range(10, 20), list => list.deleteRow(11));

    expect(paged.getIds()).toEqual([10, 12, 13, 14, 15]);
  });

  test('a row that moved to the first page is listed once', () => {
    const paged = requestSecondPageAgain(range(10, 20), list => list.setRow({ id: 14, rank: 0 }));

    expect(paged.getIds()).toEqual([14, 10, 11, 12, 13, 15]);
  });

  test('a row that moved to the end of the first page hides no other row', () => {
    const paged = requestSecondPageAgain(range(10, 20), list =>
      list.setRow({ id: 14, rank: 11.5 }),
    );

    expect(paged.getIds()).toEqual([10, 11, 14, 12, 13, 15]);
  });

  test('cached rows are left out if rows before them may be missing', () => {
    const paged = requestSecondPageAgain(range(10, 20), list => insertRows(list, [6, 7, 8, 9]));

    expect(paged.getIds()).toEqual([6, 7, 8]);
  });

  test('hasMore is false if the appended rows ended the list', () => {
    const paged = requestSecondPageAgain(range(10, 15), list => insertRows(list, [9]));

    expect(paged.getResult().hasMore).toBe(false);
  });

  test('hasMore is true if the rows that ended the list are left out', () => {
    const paged = requestSecondPageAgain(range(10, 15), list => insertRows(list, [6, 7, 8, 9]));

    expect(paged.getResult().hasMore).toBe(true);
  });
});
