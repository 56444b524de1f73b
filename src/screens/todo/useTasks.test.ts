import { mapValues, sumBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { act } from 'react';
import { renderHook } from '../../../test/support/renderHook';
import { useLive } from '../../hooks/useLive';
import { sortTasks } from './sortTasks';
import { useTasks } from './useTasks';

jest.mock('../../hooks/useLive', () => ({ useLive: jest.fn() }));
jest.mock('../../hooks/useFormat', () => ({ useFormat: jest.fn() }));
jest.mock('../../hooks/useMe', () => ({
  useMe: () => ({ id: 'priya', role: 'planner', hasProviderProfile: true }),
}));
jest.mock('../../services/api/todo', () => {
  const createList = name => ({ first: rowCount => ({ name, rowCount }) });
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

/** Renders `useTasks` on `lists`. `results` holds what `useLive` returns, by `name:rowCount`. */
function renderTasks(lists, results = {}) {
  const pendingSources = new Map();
  useLive.mockImplementation(source => {
    if (!source) return {};
    const key = `${source.name}:${source.rowCount}`;
    if (!results[key]) pendingSources.set(key, source);
    return results[key] ?? {};
  });
  const { getResult, rerender } = renderHook(useTasks);

  return {
    getResult,
    getReadCount: () => sumBy(Object.values(results), ({ data }) => Math.max(1, data.length)),
    answerQueries() {
      for (const [key, { name, rowCount }] of pendingSources) {
        results[key] ??= { data: (lists[name] ?? []).slice(0, rowCount) };
        rerender();
      }
    },
  };
}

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

function assertForAnyLists(check) {
  const property = fc.property(arbitraryLists, lists => {
    const home = renderTasks(lists);
    home.answerQueries();
    check(home, sortTasks(uniqBy(Object.values(lists).flat(), ({ path }) => path)));
  });
  fc.assert(property, { numRuns: 500 });
}

test('the three most urgent tasks of all lists are shown', () => {
  assertForAnyLists((home, allTasks) => {
    expect(home.getResult().tasks).toEqual(allTasks.slice(0, 3));
  });
});

test('showMore is offered exactly when there is a fourth task', () => {
  assertForAnyLists((home, allTasks) => {
    expect(home.getResult().showMore !== null).toBe(allTasks.length > 3);
  });
});

test('showMore shows the nine most urgent tasks', () => {
  assertForAnyLists((home, allTasks) => {
    act(() => home.getResult().showMore?.());
    home.answerQueries();
    expect(home.getResult().tasks).toEqual(allTasks.slice(0, 9));
  });
});

test('the first three tasks stay while more load', () => {
  assertForAnyLists((home, allTasks) => {
    act(() => home.getResult().showMore?.());
    expect(home.getResult().tasks.slice(0, 3)).toEqual(allTasks.slice(0, 3));
  });
});

test('the eight lists cost at most 16 reads', () => {
  assertForAnyLists(home => expect(home.getReadCount()).toBeLessThanOrEqual(16));
});

test('a list that fails does not hide less urgent tasks', () => {
  const review = { id: 'gala', kind: 'review' };
  const failedResults = { 'organizerBefore:4': { refusal: { code: 'unreachable' } } };
  const home = renderTasks({ providerAfter: [review] }, failedResults);
  home.answerQueries();
  expect(home.getResult().tasks).toEqual([review]);
});
