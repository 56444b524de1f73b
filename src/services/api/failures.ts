import { Refused, type Refusal, type RefusalCode } from '../../../domain/refusals';

const CODES: Record<string, RefusalCode> = {
  unavailable: 'unreachable',
  'permission-denied': 'not_found',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/resource-exhausted': 'busy',
  'functions/unauthenticated': 'signed_out',
  'auth/network-request-failed': 'unreachable',
  'auth/invalid-credential': 'wrong_sign_in',
  'auth/user-not-found': 'wrong_sign_in',
  'auth/wrong-password': 'wrong_sign_in',
  'auth/email-already-in-use': 'email_taken',
  'auth/invalid-email': 'email_invalid',
  'auth/weak-password': 'password_weak',
  'auth/password-does-not-meet-requirements': 'password_weak',
  'auth/too-many-requests': 'too_many_tries',
  'auth/user-disabled': 'account_suspended',
  'auth/user-token-expired': 'signed_out',
};

/** Turns whatever a call threw into a reason that the app can word. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refused) return error.refusal;
  const {
    code = '',
    message = '',
    details,
  } = error as { code?: string; message?: string; details?: Refusal };
  if (code === 'functions/failed-precondition' && details) return details;
  // The SDK reports a dropped connection as "internal" too. Only the server writes it in capitals.
  if (code === 'functions/internal' && !message.includes('INTERNAL'))
    return { code: 'unreachable' };
  if (!CODES[code]) console.error(error);
  return { code: CODES[code] ?? 'unexpected' };
}

/** Whether the same request may well succeed if it is sent again. */
export const isPassing = ({ code }: Refusal) =>
  code === 'offline' || code === 'unreachable' || code === 'busy';

export const ANSWER_WITHIN = 15_000;

/** Gives up on a call that the SDK would keep waiting for. */
export function inTime<Result>(work: Promise<Result>, limit = ANSWER_WITHIN): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refused('unreachable')), limit);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
