import * as v from 'valibot';
import { amount, currency, id, listOf, oneOf, place, text, wholeNumber } from '../fields';
import { LANGUAGES } from '../model/people';
import { CATEGORIES, ROLES } from '../roles';
import { action } from './define';

export type AccountRefusal = 'service_required' | 'category_not_allowed';

export const PROFILE_LIMITS = { name: 60, bio: 500, radiusKm: 500, tags: 10, tag: 30 };

export const displayName = text(2, PROFILE_LIMITS.name);

export const serviceFields = {
  category: oneOf(CATEGORIES),
  serviceRadiusKm: wholeNumber(1, PROFILE_LIMITS.radiusKm),
  minPrice: amount,
  currency,
  tags: listOf(text(1, PROFILE_LIMITS.tag), PROFILE_LIMITS.tags),
};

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
      displayName,
      bio: text(0, PROFILE_LIMITS.bio),
      city: place,
      service: v.nullable(v.strictObject(serviceFields)),
    }),
  }),
  deleteAccount: action({
    roles: ROLES,
    beforeSetup: true,
    whileSuspended: true,
    input: v.strictObject({}),
  }),
  setBlocked: action({ roles: ROLES, input: v.strictObject({ userId: id, blocked: v.boolean() }) }),
};
