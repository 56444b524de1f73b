import { act } from 'react';
import { renderHook } from '../../test/support/renderHook';
import { useOutbox } from '../store/outbox';
import { useMarked } from './useParcels';

jest.mock('../store/outbox', () => ({
  useOutbox: jest.requireActual('zustand').create(() => ({ parcels: [] })),
  isRefused: ({ refusal }) => refusal !== null,
}));

const dismissal = {
  action: 'mark',
  input: { collection: 'matches', id: 'gala', fields: { dismissed: true } },
  requestId: 'request',
  refusal: null,
};

/** Renders one row with `parcel` queued, then empties the outbox before the row's listener reports. */
function renderAfterDequeue(parcel) {
  act(() => useOutbox.setState({ parcels: [parcel] }));
  const hook = renderHook(
    function useMarkedMatches(rows) {
      return useMarked('matches', rows);
    },
    [{ id: 'gala', dismissed: false }],
  );
  act(() => useOutbox.setState({ parcels: [] }));
  return hook;
}

test('a sent mark applies while the rows are unchanged', () => {
  expect(renderAfterDequeue(dismissal).getResult()).toEqual([{ id: 'gala', dismissed: true }]);
});

test('a sent mark does not apply to later rows', () => {
  const { getResult, rerender } = renderAfterDequeue(dismissal);
  const laterRows = [{ id: 'gala', dismissed: false, seen: true }];
  rerender(laterRows);
  expect(getResult()).toEqual(laterRows);
});

test('a refused mark stops applying when it is discarded', () => {
  const { getResult } = renderAfterDequeue({ ...dismissal, refusal: { code: 'invalid' } });
  expect(getResult()).toEqual([{ id: 'gala', dismissed: false }]);
});
