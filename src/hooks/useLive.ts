import { useEffect, useMemo, useReducer, useState } from 'react';
import type { Refusal } from '../../domain/refusals';
import { refusalOf } from '../services/api/failures';
import type { Source } from '../services/api/sources';
import { readCache, writeCache } from '../services/storage/cache';
import { useOnline } from '../store/network';
import { shareUnchanged } from './shareUnchanged';
import { useHasFirstFrame } from './useFirstFrame';

const FIRST_RESPONSE_TIMEOUT_MS = 8_000;
const OFFLINE: Refusal = { code: 'offline' };

export interface Live<Data> {
  /** The server's answer, or else the cached one. Undefined while there is neither. */
  data: Data | undefined;
  /** Whether `data` has come from the server. */
  fresh: boolean;
  /** Why the server has not answered. */
  refusal: Refusal | null;
  retry(): void;
}

interface Answer<Data> {
  key: string;
  data?: Data;
  refusal?: Refusal;
}

/** Watches a source while the component is mounted, starting from the cache. Null watches nothing. */
export function useLive<Data>(given: Source<Data> | null): Live<Data> {
  const key = given?.key;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Sources with one key are the same.
  const source = useMemo(() => given, [key]);
  const online = useOnline();
  const canWatch = useHasFirstFrame() && online;
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [latest, setLatest] = useState<Answer<Data>>();
  const cached = useMemo(
    () => (source ? (source.saved?.() ?? readCache<Data>(source.key)) : undefined),
    [source],
  );

  useEffect(() => {
    if (!source || !canWatch) return undefined;
    const { key } = source;
    const report = (refusal: Refusal) =>
      setLatest(previous => ({ ...(previous?.key === key && previous), key, refusal }));
    setLatest(previous => (previous?.refusal ? { ...previous, refusal: undefined } : previous));
    const timeout = setTimeout(() => report({ code: 'unreachable' }), FIRST_RESPONSE_TIMEOUT_MS);
    const unsubscribe = source.watch(
      data => {
        clearTimeout(timeout);
        writeCache(key, data);
        setLatest(previous => ({ key, data: shareUnchanged(previous?.data ?? cached, data) }));
      },
      error => {
        clearTimeout(timeout);
        report(refusalOf(error));
      },
    );
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [source, cached, canWatch, attempt]);

  const answer = latest?.key === key ? latest : undefined;
  const fresh = answer?.data !== undefined;
  return {
    data: fresh ? answer.data : cached,
    fresh,
    refusal: online ? (answer?.refusal ?? null) : OFFLINE,
    retry,
  };
}
