import type { AreaRefusal } from './actions';
import type { AmountFault } from './money';
import type { TimeFault } from './time';

export type RefusalCode =
  | AreaRefusal
  | AmountFault
  | TimeFault
  | 'invalid'
  | 'required'
  | 'choose_one'
  | 'too_short'
  | 'too_long'
  | 'too_many'
  | 'not_whole'
  | 'too_small'
  | 'too_large'
  | 'amount_zero'
  | 'price_too_small'
  | 'place_required'
  | 'end_before_start'
  | 'check_form'
  | 'email_invalid'
  | 'email_taken'
  | 'password_weak'
  | 'wrong_sign_in'
  | 'too_many_tries'
  | 'photos_denied'
  | 'location_denied'
  | 'location_unknown'
  | 'signed_out'
  | 'account_closed'
  | 'account_suspended'
  | 'profile_incomplete'
  | 'wrong_role'
  | 'not_found'
  | 'blocked'
  | 'rate_limited'
  | 'busy'
  | 'offline'
  | 'unreachable'
  | 'unexpected'
  | 'payments_unavailable'
  | 'mail_unavailable'
  | 'sms_unavailable';

/** Why something was not done. The app words `code` with `values`, beside `field` if it has one. */
export interface Refusal {
  code: RefusalCode;
  field?: string;
  values?: Record<string, string | number>;
}

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(code: RefusalCode, details: Omit<Refusal, 'code'> = {}) {
    super(code);
    this.refusal = { ...details, code };
  }
}

const RULE_PREFIX = 'rule:';

/** A refusal in the form of a schema message, which can only be a string. */
export const rule = (code: RefusalCode, limit?: number): string =>
  `${RULE_PREFIX}${code}:${limit ?? ''}`;

/** Reads a schema message back. A message that `rule` did not write means a malformed value. */
export function refusalOfRule(message: string): Refusal {
  if (!message.startsWith(RULE_PREFIX)) return { code: 'invalid' };
  const [, code, limit] = message.split(':');
  return { code: code as RefusalCode, ...(limit && { values: { limit: Number(limit) } }) };
}
