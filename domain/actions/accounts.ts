import * as v from 'valibot';
import { amount, currency, id, lengthOf, oneOf, place, text, wholeNumber } from '../fields';
import { LANGUAGES } from '../model/people';
import { rule } from '../refusals';
import { CATEGORIES, ROLES } from '../roles';
import { cleanTags } from '../tags';
import { MINUTE } from '../time';
import { action, returns } from './define';

export type AccountRefusal =
  | 'service_required'
  | 'category_not_allowed'
  | 'tag_too_long'
  | 'password_wrong'
  | 'password_needed'
  | 'password_unchanged'
  | 'phone_invalid'
  | 'sms_failed'
  | 'code_malformed'
  | 'code_wrong'
  | 'code_expired'
  | 'code_exhausted'
  | 'not_yourself';

export const PROFILE_LIMITS = { name: 60, bio: 500, radiusKm: 500, tags: 10, tag: 30 };

export const PHONE_CODE = { digits: 6, tries: 5, life: 10 * MINUTE, resendAfter: MINUTE / 2 };

export const REPORT_REASONS = ['scam', 'harassment', 'offensive', 'spam', 'other'] as const;
export const REPORT_NOTE_MAX = 1000;

export const displayName = text(2, PROFILE_LIMITS.name);

export const aboutFields = { displayName, bio: text(0, PROFILE_LIMITS.bio), city: place };

export const serviceFields = {
  category: oneOf(CATEGORIES),
  serviceRadiusKm: wholeNumber(1, PROFILE_LIMITS.radiusKm),
  minPrice: amount,
  currency,
  tags: v.pipe(
    v.array(v.string()),
    v.transform(cleanTags),
    v.maxLength(PROFILE_LIMITS.tags, rule('too_many', PROFILE_LIMITS.tags)),
    v.everyItem(
      tag => lengthOf(tag) <= PROFILE_LIMITS.tag,
      rule('tag_too_long', PROFILE_LIMITS.tag),
    ),
  ),
};

/** As it was typed. Only the server carries the numbering plans that can read it. */
export const phoneNumber = text(1, 40);

export const phoneCode = v.pipe(
  v.string(),
  v.transform(typed => typed.normalize('NFKC').replace(/[\s-]/g, '')),
  v.digits(rule('code_malformed', PHONE_CODE.digits)),
  v.length(PHONE_CODE.digits, rule('code_malformed', PHONE_CODE.digits)),
);

const reportTarget = v.variant('kind', [
  v.strictObject({ kind: v.picklist(['person', 'photo', 'event']), id }),
  v.strictObject({ kind: v.literal('message'), id, bidId: id }),
]);
export type ReportTarget = v.InferOutput<typeof reportTarget>;

export const reportFields = { reason: oneOf(REPORT_REASONS), note: text(0, REPORT_NOTE_MAX) };

export const accountActions = {
  signUp: action({
    roles: ROLES,
    beforeSetup: true,
    input: v.strictObject({ displayName, role: oneOf(ROLES), language: oneOf(LANGUAGES) }),
  }),
  saveProfile: action({
    roles: ROLES,
    beforeSetup: true,
    input: v.strictObject({
      ...aboutFields,
      service: v.nullable(v.strictObject(serviceFields)),
    }),
  }),
  deleteAccount: action({
    roles: ROLES,
    beforeSetup: true,
    whileSuspended: true,
    input: v.strictObject({}),
  }),
  /** Texts a code, and returns the number that it went to. */
  sendPhoneCode: action({
    roles: ROLES,
    rate: 'code',
    input: v.strictObject({ phone: phoneNumber }),
    result: returns<{ sentTo: string }>(),
  }),
  /** A wrong code is a result and no refusal, because the try has to be recorded. */
  tryPhoneCode: action({
    roles: ROLES,
    input: v.strictObject({ code: phoneCode }),
    result: returns<{ verified: true } | { verified: false; triesLeft: number }>(),
  }),
  removePhone: action({ roles: ROLES, input: v.strictObject({}) }),
  report: action({
    roles: ROLES,
    rate: 'report',
    input: v.strictObject({ target: reportTarget, ...reportFields }),
  }),
  setBlocked: action({
    roles: ROLES,
    rate: 'block',
    input: v.strictObject({ userId: id, blocked: v.boolean() }),
  }),
};
