import type { Live } from '../../hooks/useLive';

/** Several live things as one, which is gone when any is gone and has loaded when all have. */
export function together<Parts extends unknown[]>(
  ...lives: { [Index in keyof Parts]: Live<Parts[Index] | null> }
): Live<Parts | null> {
  const parts = lives.map(({ data }) => data);
  const loaded = parts.includes(undefined) ? undefined : (parts as Parts);
  return {
    data: parts.includes(null) ? null : loaded,
    fresh: lives.every(({ fresh }) => fresh),
    refusal: lives.find(({ refusal }) => refusal)?.refusal ?? null,
    retry: () => lives.forEach(({ refusal, retry }) => refusal && retry()),
  };
}
