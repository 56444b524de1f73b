import * as v from 'valibot';
import { rule } from './refusals';

export const PASSWORD_MIN = 8;

export const email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(rule('required')),
  v.rfcEmail(rule('email_invalid')),
);

export const currentPassword = v.pipe(v.string(), v.nonEmpty(rule('required')));
export const newPassword = v.pipe(
  currentPassword,
  v.minLength(PASSWORD_MIN, rule('too_short', PASSWORD_MIN)),
);
