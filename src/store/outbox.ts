import type { InputOf } from '../../domain/actions';
import type { Refusal } from '../../domain/refusals';
import { newId, send } from '../services/api/call';
import { isPassing, refusalOf } from '../services/api/failures';
import { writeMark, type Mark } from '../services/api/marks';
import { useNetwork } from './network';
import { accountStore } from './stored';

/** The actions that may wait for a connection. */
export type QueuedAction = 'saveDraft' | 'deleteDraft' | 'sendMessage' | 'setInterest';

type Write =
  | { [Name in QueuedAction]: { action: Name; input: InputOf<Name> } }[QueuedAction]
  | { action: 'mark'; input: Mark };

export type Parcel<Name = Write['action']> = Extract<Write, { action: Name }> & {
  /** Sent with every attempt, so the server acts on the first only. */
  requestId: string;
  /** Why the last attempt failed. */
  refusal: Refusal | null;
};

const RETRY_AFTER = 5_000;

/** Writes that the server has yet to take, oldest first. They outlive the app. */
export const useOutbox = accountStore<{ parcels: Parcel[] }>('outbox', { parcels: [] });

const parcels = () => useOutbox.getState().parcels;

/** Queues a write. It resolves once the write is safe on the device, and never waits for the server. */
export async function post(write: Write): Promise<void> {
  try {
    await useOutbox.setState({
      parcels: [...parcels(), { ...write, requestId: newId(), refusal: null }],
    });
  } finally {
    void flushOutbox();
  }
}

export const postMark = (mark: Mark) => post({ action: 'mark', input: mark });

export function discardParcel({ requestId }: Parcel): void {
  useOutbox.setState({ parcels: parcels().filter(parcel => parcel.requestId !== requestId) });
}

export function retryParcel(parcel: Parcel): void {
  setRefusal(parcel, null);
  void flushOutbox();
}

function setRefusal({ requestId }: Parcel, refusal: Refusal | null) {
  useOutbox.setState({
    parcels: parcels().map(parcel =>
      parcel.requestId === requestId ? { ...parcel, refusal } : parcel,
    ),
  });
}

/** A refused parcel waits for the person. Any other is sent again by itself. */
export const isRefused = ({ refusal }: Parcel) => refusal !== null && !isPassing(refusal);

let flushing = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Sends the parcels one by one, in order. */
export async function flushOutbox(): Promise<void> {
  if (flushing) return;
  flushing = true;
  clearTimeout(retryTimer);
  while (useNetwork.getState().online) {
    const parcel = parcels().find(candidate => !isRefused(candidate));
    if (!parcel) break;
    try {
      await (parcel.action === 'mark'
        ? writeMark(parcel.input)
        : send({ action: parcel.action, input: parcel.input, requestId: parcel.requestId }));
      discardParcel(parcel);
    } catch (error) {
      const refusal = refusalOf(error);
      setRefusal(parcel, refusal);
      if (!isPassing(refusal)) continue;
      retryTimer = setTimeout(flushOutbox, RETRY_AFTER);
      break;
    }
  }
  flushing = false;
}

/** Returns an unsubscribe function. */
export const flushOutboxOnReconnect = () =>
  useNetwork.subscribe((state, previous) => state.online && !previous.online && flushOutbox());
