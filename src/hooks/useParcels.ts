import { useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Mark } from '../services/api/marks';
import { isRefused, useOutbox, type Parcel } from '../store/outbox';

/** The queued writes of one kind, oldest first, so that a screen can show them before they sync. */
export function useParcels<Name extends Parcel['action']>(action: Name) {
  return useOutbox(
    useShallow(({ parcels }) => parcels.filter(parcel => parcel.action === action)),
  ) as unknown as Parcel<Name>[];
}

/**
 * `useParcels`, plus the parcels that were sent since `rows` last changed. A write can leave the
 * outbox before its listener reports it, and its effect would otherwise disappear in between.
 */
export function useUnreportedParcels<Name extends Parcel['action']>(
  action: Name,
  rows: unknown[] | undefined,
): Parcel<Name>[] {
  const queued = useParcels(action);
  const previous = useRef({ rows, parcels: queued });
  return useMemo(() => {
    const earlier = previous.current.rows === rows ? previous.current.parcels : [];
    // A refused parcel that has left the outbox was discarded, not sent.
    const retained = earlier.filter(parcel => !isRefused(parcel) || queued.includes(parcel));
    const parcelsById = new Map([...retained, ...queued].map(parcel => [parcel.requestId, parcel]));
    const parcels = [...parcelsById.values()];
    previous.current = { rows, parcels };
    return parcels;
  }, [rows, queued]);
}

/** Rows as they will be once the queued marks on them have synced. */
export function useMarked<Row extends { id: string }>(
  collection: Mark['collection'],
  rows: Row[] | undefined,
) {
  const marks = useUnreportedParcels('mark', rows);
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
