import AsyncStorage from '@react-native-async-storage/async-storage';
import { clamp, mapValues, range, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { act } from 'react';
import { renderHook } from '../../../test/support/renderHook';
import { openCache } from '../../services/storage/cache';
import { useOnline } from '../../store/network';
import { sortTasks } from './sortTasks';
import { useTasks } from './useTasks';

const mockWatch = jest.fn();

jest.useFakeTimers();
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('../../store/network', () => ({ useOnline: jest.fn() }));
jest.mock('../../hooks/useFormat', () => ({ useFormat: jest.fn() }));
jest.mock('../../hooks/useMe', () => ({
  useMe: () => ({ id: 'priya', role: 'planner', hasProviderProfile: true }),
}));
jest.mock('../../services/api/todo', () => {
  const createList = name => ({
    key: name,
    first: limit => ({
      key: `${name}:${limit}`,
      watch: (onData, onError) => mockWatch({ name, limit, onData, onError }),
    }),
  });
  return {
    listStepsBeforeDelivery: (_, side) => createList(`${side}Before`),
    listStepsAfterDelivery: (_, side) => createList(`${side}After`),
    counteredBids: () => createList('countered'),
    flaggedBids: () => createList('flagged'),
    unseenRevisions: () => createList('revisions'),
    needsWithOffers: () => createList('needs'),
  };
});
// The rows of these lists are already tasks.
jest.mock('./tasks', () => ({
  createStepTasks: row => row,
  createBidTask: row => row,
  createRevisionTask: row => row,
  createOffersTask: row => row,
}));

async function resetCache() {
  await AsyncStorage.clear();
  await openCache('priya');
}

beforeEach(resetCache);

/** Mounts `useTasks` on a server that holds `lists`. The cache persists between calls. */
function renderTasks(lists, { online = true } = {}) {
  const listeners = new Set();
  const pendingListeners = new Set();
  let readCount = 0;
  mockWatch.mockImplementation(listener => {
    // A listener is billed even if it closes before its answer arrives.
    readCount += clamp(lists[listener.name]?.length ?? 0, 1, listener.limit);
    listeners.add(listener);
    pendingListeners.add(listener);
    return () => {
      listeners.delete(listener);
      pendingListeners.delete(listener);
    };
  });
  useOnline.mockReturnValue(online);
  const { getResult, rerender } = renderHook(useTasks);

  const findListener = listName => [...listeners].find(({ name }) => name === listName);
  function sendRows(listener, rows = []) {
    pendingListeners.delete(listener);
    act(() => listener.onData(rows.slice(0, listener.limit)));
  }

  return {
    getResult,
    getReadCount: () => readCount,
    getWatchedNames: () => [...listeners].map(({ name }) => name),
    showMore: () => act(() => getResult().showMore?.()),
    showFewer: () => act(() => getResult().showFewer()),
    updateList: (name, rows) => sendRows(findListener(name), rows),
    /** Also answers the queries that each answer opens. */
    answerQueries(afterEachAnswer) {
      for (const listener of pendingListeners) {
        sendRows(listener, lists[listener.name]);
        afterEachAnswer?.();
      }
    },
    failQuery(name) {
      const listener = findListener(name);
      pendingListeners.delete(listener);
      act(() => listener.onError({ code: 'unavailable' }));
    },
    disconnectNetwork() {
      useOnline.mockReturnValue(false);
      rerender();
    },
  };
}

/** Like `renderTasks`, after the server has answered every query. */
function loadTasks(lists) {
  const home = renderTasks(lists);
  home.answerQueries();
  return home;
}

function loadExpandedTasks(lists) {
  const home = loadTasks(lists);
  home.showMore();
  home.answerQueries();
  return home;
}

const renderOffline = () => renderTasks({}, { online: false });

const createTasks = (kind, taskCount) =>
  range(taskCount).map(index => ({ id: `${kind}/${index}`, kind, eventStartAt: index }));
const createDeposits = taskCount => createTasks('payDeposit', taskCount);
const createReviews = taskCount => createTasks('review', taskCount);

// A bid can be both countered and flagged, and a revision links to the same offers as its need.
const LIST_SHAPES = {
  organizerBefore: { kinds: ['payDeposit'] },
  providerBefore: { kinds: ['reconfirm', 'confirmBooking', 'markDelivered'] },
  organizerAfter: { kinds: ['confirmComplete', 'payBalance', 'review'] },
  countered: { kinds: ['answerBid'], idPrefix: 'bid' },
  flagged: { kinds: ['answerBid'], idPrefix: 'bid' },
  revisions: { kinds: ['reviewRevision'], pathPrefix: 'offers' },
  needs: { kinds: ['reviewOffers'], pathPrefix: 'offers' },
  providerAfter: { kinds: ['review'] },
};

const arbitraryLists = fc.record(
  mapValues(LIST_SHAPES, (shape, name) => {
    const { kinds, idPrefix = name, pathPrefix = idPrefix } = shape;
    const task = fc.record({ kind: fc.constantFrom(...kinds), eventStartAt: fc.nat(2) });
    return fc.oneof(fc.constant([]), fc.array(task, { maxLength: 5 })).map(tasks =>
      sortTasks(tasks).map((fields, index) => ({
        ...fields,
        // Tasks on one bid or need belong to one event, so they share its start.
        id: `${idPrefix}/${fields.eventStartAt}/${index}`,
        path: `${pathPrefix}/${fields.eventStartAt}/${index}`,
      })),
    );
  }),
);

/** Calls `check(lists, allTasks)` with an empty cache for many generated `lists`. */
function assertForAnyLists(check) {
  const property = fc.asyncProperty(arbitraryLists, async lists => {
    await resetCache();
    check(lists, sortTasks(uniqBy(Object.values(lists).flat(), ({ path }) => path)));
  });
  return fc.assert(property, { numRuns: 500 });
}

describe('with an empty cache', () => {
  test('the three most urgent tasks of all lists are shown', () =>
    assertForAnyLists((lists, allTasks) => {
      expect(loadTasks(lists).getResult().tasks).toEqual(allTasks.slice(0, 3));
    }));

  test('showMore is offered exactly when there is a fourth task', () =>
    assertForAnyLists((lists, allTasks) => {
      expect(loadTasks(lists).getResult().showMore !== null).toBe(allTasks.length > 3);
    }));

  test('showMore shows the nine most urgent tasks', () =>
    assertForAnyLists((lists, allTasks) => {
      expect(loadExpandedTasks(lists).getResult().tasks).toEqual(allTasks.slice(0, 9));
    }));

  test('the first three tasks stay while more load', () =>
    assertForAnyLists((lists, allTasks) => {
      const home = loadTasks(lists);
      home.showMore();
      expect(home.getResult().tasks.slice(0, 3)).toEqual(allTasks.slice(0, 3));
    }));

  test('the eight lists cost at most 16 reads', () =>
    assertForAnyLists(lists => expect(loadTasks(lists).getReadCount()).toBeLessThanOrEqual(16)));

  test('a list that fails does not hide less urgent tasks', () => {
    const home = renderTasks({ providerAfter: createReviews(1) });
    home.failQuery('organizerBefore');
    home.answerQueries();
    expect(home.getResult().tasks).toEqual(createReviews(1));
  });

  test('a list that fails disables showMore with its refusal', () => {
    const home = renderTasks({ providerAfter: createReviews(1) });
    home.failQuery('organizerBefore');
    home.answerQueries();
    expect(home.getResult().showMoreRefusal).toEqual({ code: 'unreachable' });
  });
});

describe('with the cache of an earlier visit', () => {
  test('lists that were cached as empty cost at most 16 reads', () =>
    assertForAnyLists(lists => {
      loadTasks({});
      expect(loadTasks(lists).getReadCount()).toBeLessThanOrEqual(16);
    }));

  test('only the most urgent lists are watched before the server answers', () => {
    loadTasks({});
    expect(renderTasks({}).getWatchedNames()).toEqual(['organizerBefore', 'providerBefore']);
  });

  test('cached tasks are shown before the server answers', () =>
    assertForAnyLists((lists, allTasks) => {
      loadTasks(lists);
      expect(renderTasks(lists).getResult().tasks).toEqual(allTasks.slice(0, 3));
    }));

  test('unchanged tasks stay while the lists answer in turn', () =>
    assertForAnyLists((lists, allTasks) => {
      loadTasks(lists);
      const home = renderTasks(lists);
      home.answerQueries(() => expect(home.getResult().tasks).toEqual(allTasks.slice(0, 3)));
    }));
});

describe('a finished task does not reappear', () => {
  test('from the cache of a list that an earlier visit skipped', () => {
    loadExpandedTasks({ providerAfter: createReviews(4) });
    loadTasks({ organizerBefore: createDeposits(4) });
    const home = renderOffline();
    home.showMore();
    expect(home.getResult().tasks).toEqual(createDeposits(4));
  });

  test('from the last answer of a list that is now skipped', () => {
    const home = loadTasks({ providerAfter: createReviews(1) });
    home.updateList('organizerBefore', createDeposits(4));
    home.updateList('organizerBefore', []);
    expect(home.getResult().tasks).toEqual([]);
  });

  test('from the cache of a larger limit', () => {
    loadExpandedTasks({ organizerBefore: createDeposits(6) });
    loadTasks({ organizerBefore: createDeposits(4) });
    const home = renderOffline();
    home.showMore();
    expect(home.getResult().tasks).toEqual(createDeposits(4));
  });

  test('from the cache of a smaller limit', () => {
    const home = loadExpandedTasks({ organizerBefore: createDeposits(4) });
    home.updateList('organizerBefore', createDeposits(1));
    expect(renderOffline().getResult().tasks).toEqual(createDeposits(1));
  });
});

describe('offline', () => {
  test('showMore shows the cached tasks of every list', () => {
    loadExpandedTasks({ organizerBefore: createDeposits(5), providerAfter: createReviews(2) });
    const home = renderOffline();
    home.showMore();
    expect(home.getResult().tasks).toEqual([...createDeposits(5), ...createReviews(2)]);
  });

  test('showFewer discards no tasks', () => {
    const lists = { organizerBefore: createDeposits(5), providerAfter: createReviews(2) };
    const home = loadExpandedTasks(lists);
    home.disconnectNetwork();
    home.showFewer();
    home.showMore();
    expect(home.getResult().tasks).toHaveLength(7);
  });

  test('showMore is enabled while a cached task is hidden', () => {
    loadTasks({ organizerBefore: createDeposits(5) });
    expect(renderOffline().getResult()).toMatchObject({
      showMore: expect.any(Function),
      showMoreRefusal: null,
    });
  });

  test('showMore is disabled whenever tasks are missing', () =>
    assertForAnyLists((lists, allTasks) => {
      loadTasks(lists);
      const home = renderOffline();
      home.showMore();
      fc.pre(home.getResult().tasks.length < Math.min(9, allTasks.length));
      expect(home.getResult()).toMatchObject({
        showMore: expect.any(Function),
        showMoreRefusal: { code: 'offline' },
      });
    }));

  test('showMore is not offered once every list is shown in full', () => {
    loadTasks({ organizerBefore: createDeposits(2), providerAfter: createReviews(2) });
    const home = renderOffline();
    home.showMore();
    expect(home.getResult().showMore).toBeNull();
  });
});
