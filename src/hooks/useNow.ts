import { useEffect, useReducer } from 'react';

const TICK = 30_000;

/** The present time, for a component that should follow it. */
export function useNow(): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
}
