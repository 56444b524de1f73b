import { renderHook } from '../../test/support/renderHook';
import { useCounts } from './useCounts';
import { useLive } from './useLive';

jest.mock('./useLive', () => ({ useLive: jest.fn() }));
jest.mock('../services/api/sources', () => ({ fetched: jest.fn() }));
jest.mock('@react-navigation/native', () => {
  const navigation = { isFocused: () => true, addListener: jest.fn() };
  return { useNavigation: () => navigation };
});

const LOADING = { fresh: false, hasMore: true };
const createList = (ids, hasMore) => ({ data: [...ids].map(id => ({ id })), fresh: true, hasMore });

/** How often `useCounts` counts again while the shown list passes through the given states. */
function countRecounts(initialList, ...laterLists) {
  const retry = jest.fn();
  useLive.mockReturnValue({ retry });
  const { rerender } = renderHook(shown => useCounts({}, shown), initialList);
  laterLists.forEach(rerender);
  return retry.mock.calls.length;
}

test('a further page causes no recount', () => {
  expect(countRecounts(createList('ab', true), LOADING, createList('abc', false))).toBe(0);
});

test('a row added to the end of a complete list causes a recount', () => {
  expect(countRecounts(createList('a', false), createList('ab', true))).toBe(1);
});

test('a row removed while a further page loads causes a recount', () => {
  expect(countRecounts(createList('ab', true), LOADING, createList('acde', true))).toBe(1);
});
