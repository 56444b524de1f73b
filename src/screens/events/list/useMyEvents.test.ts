import { range } from 'es-toolkit';
import { renderHook } from '../../../../test/support/renderHook';
import { useCounts } from '../../../hooks/useCounts';
import { usePaged } from '../../../hooks/usePaged';
import { useMyEvents } from './useMyEvents';

jest.mock('../../../hooks/useCounts', () => ({ useCounts: jest.fn() }));
jest.mock('../../../hooks/useMe', () => ({ useMe: () => ({ id: 'priya' }) }));
jest.mock('../../../hooks/usePaged', () => ({ usePaged: jest.fn() }));
jest.mock('../../../services/api/events', () => ({ eventsOf: jest.fn() }));
jest.mock('../draftQueue', () => ({ useDraftParcels: () => [] }));

const createEvents = (status, eventCount) =>
  range(eventCount).map(index => ({
    id: `${status}/${index}`,
    status,
    ended: false,
    startAt: index,
  }));

const FIRST_PAGE = [...createEvents('open', 3), ...createEvents('completed', 17)];

function renderMyEvents(list, serverCounts = {}) {
  usePaged.mockReturnValue(list);
  useCounts.mockReturnValue(serverCounts);
  const { countOf } = renderHook(() => useMyEvents(null, null)).getResult();
  const [countedLists] = useCounts.mock.lastCall;
  return { countOf, serverCountedGroups: Object.keys(countedLists) };
}

test('the server counts only the groups that can continue after the first page', () => {
  const { serverCountedGroups } = renderMyEvents({ data: FIRST_PAGE, hasMore: true });
  expect(serverCountedGroups).toEqual(['completed', 'cancelled']);
});

test('a further page does not change which groups the server counts', () => {
  const data = [...FIRST_PAGE, ...createEvents('cancelled', 20)];
  const { serverCountedGroups } = renderMyEvents({ data, hasMore: true });
  expect(serverCountedGroups).toEqual(['completed', 'cancelled']);
});

test('the server counts no group of a complete list', () => {
  const { serverCountedGroups } = renderMyEvents({ data: FIRST_PAGE, hasMore: false });
  expect(serverCountedGroups).toEqual([]);
});

test('a group that ends within the first page is counted from its rows', () => {
  const { countOf } = renderMyEvents({ data: FIRST_PAGE, hasMore: true });
  expect(countOf('open')).toBe(3);
});

test('the last group of the first page has the count of the server', () => {
  const { countOf } = renderMyEvents({ data: FIRST_PAGE, hasMore: true }, { completed: 60 });
  expect(countOf('completed')).toBe(60);
});

test('a group has no count while the list loads', () => {
  const { countOf } = renderMyEvents({ data: undefined, hasMore: false });
  expect(countOf('open')).toBeUndefined();
});
