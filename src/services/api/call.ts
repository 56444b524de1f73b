import { collection, doc } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import {
  endpointOf,
  type ActionName,
  type ActionRequest,
  type InputOf,
  type ResultOf,
} from '../../../domain/actions';
import { addressOf, connection } from './connection';
import { ANSWER_WITHIN, inTime } from './failures';

const UPLOAD_WITHIN = 60_000;

/** A random id, made on the device so that a repeated request names the same thing. */
export const newId = () => doc(collection(connection().firestore, 'ids')).id;

export async function send<Name extends ActionName>(
  request: ActionRequest<Name>,
): Promise<ResultOf<Name>> {
  const endpoint = endpointOf(request.action);
  const callable = httpsCallableFromURL(getFunctions(connection().auth.app), addressOf(endpoint));
  const { data } = await inTime(
    callable(request),
    endpoint === 'photos' ? UPLOAD_WITHIN : ANSWER_WITHIN,
  );
  return data as ResultOf<Name>;
}

/**
 * Makes the function that calls one action. Trying again after a failure repeats the request's id,
 * so the server does nothing twice if the first try did arrive.
 */
export function caller<Name extends ActionName>(action: Name) {
  let unanswered: { json: string; requestId: string } | undefined;
  return async (input: InputOf<Name>): Promise<ResultOf<Name>> => {
    const json = JSON.stringify(input);
    if (unanswered?.json !== json) unanswered = { json, requestId: newId() };
    const result = await send({ action, input, requestId: unanswered.requestId });
    unanswered = undefined;
    return result;
  };
}
