import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Mark } from '../services/api/marks';
import { useOutbox, type Parcel } from '../store/outbox';

/** The queued writes of one kind, oldest first, so that a screen can show them before they sync. */
export function useParcels<Name extends Parcel['action']>(action: Name) {
  return useOutbox(
    useShallow(({ parcels }) => parcels.filter(parcel => parcel.action === action)),
  ) as unknown as Parcel<Name>[];
}

/** Rows as they will be once the queued marks on them have synced. */
export function useMarked<Row extends { id: string }>(
  collection: Mark['collection'],
  rows: Row[] | undefined,
) {
  const marks = useParcels('mark');
  return useMemo(
    () =>
      rows?.map(row =>
        marks.reduce<Row>(
          (marked, { input }) =>
            input.collection === collection && input.id === row.id
              ? { ...marked, ...input.fields }
              : marked,
          row,
        ),
      ),
    [collection, marks, rows],
  );
}
