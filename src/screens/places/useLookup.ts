import { useEffect, useReducer, useState } from 'react';
import type { Place } from '../../../domain/model/place';
import type { Refusal } from '../../../domain/refusals';
import type { Live } from '../../hooks/useLive';
import { refusalOf } from '../../services/api/failures';
import { useOnline } from '../../store/network';

interface Answer {
  question: string;
  attempt: number;
  places?: Place[];
  refusal?: Refusal;
}

/**
 * Looks places up once `input` has stood still for `pause` milliseconds. The last answer stays
 * until the next one comes. Answers are not cached, since keystrokes would crowd out saved lists.
 */
export function useLookup<Input>(
  lookUp: (input: Input) => Promise<Place[]>,
  input: Input | null,
  pause = 0,
): Live<Place[]> {
  const question = input && JSON.stringify(input);
  const online = useOnline();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<Answer>();

  useEffect(() => {
    if (!question) return setAnswer(undefined);
    if (!online) return undefined;
    let wanted = true;
    const timer = setTimeout(() => {
      lookUp(JSON.parse(question)).then(
        places => wanted && setAnswer({ question, attempt, places }),
        error => wanted && setAnswer({ question, attempt, refusal: refusalOf(error) }),
      );
    }, pause);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [lookUp, question, pause, online, attempt]);

  const current = answer?.question === question && answer.attempt === attempt ? answer : null;
  const fresh = Boolean(current?.places);
  const refusal: Refusal | null =
    question && !fresh && !online ? { code: 'offline' } : (current?.refusal ?? null);
  return { data: answer?.places, fresh, refusal, retry };
}
