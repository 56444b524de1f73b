import { useRef, useState } from 'react';
import type { Refusal } from '../../domain/refusals';
import { refusalOf } from '../services/api/failures';

export interface Action<Args extends unknown[] = []> {
  /** Does nothing while an earlier run is under way, and never throws. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** Why the last run failed. */
  refusal: Refusal | null;
}

/** The state of something that a button starts. */
export function useAction<Args extends unknown[] = []>(
  work: (...args: Args) => unknown,
): Action<Args> {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false, refusal: null });

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, refusal: null });
    try {
      await work(...args);
      setState({ busy: false, refusal: null });
    } catch (error) {
      setState({ busy: false, refusal: refusalOf(error) });
    } finally {
      running.current = false;
    }
  }

  return { ...state, run };
}
