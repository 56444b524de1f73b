import * as v from 'valibot';
import { aboutFields, serviceFields } from '../../../domain/actions/accounts';
import { currencyOfCountry } from '../../../domain/localCurrency';
import type { User } from '../../../domain/model/people';
import type { Place } from '../../../domain/model/place';
import type { ProviderProfile } from '../../../domain/model/providers';
import { editableAmount } from '../../../domain/money';
import { isProvider, type Category, type Role } from '../../../domain/roles';
import { typedAmount, typedCount } from '../../../domain/typed';

const USUAL_RADIUS_KM = 50;
const USUAL_CATEGORY: Partial<Record<Role, Category>> = {
  planner: 'planning',
  performer: 'performance',
  venue: 'venue',
  influencer: 'promotion',
};

export const currencyIn = (city: Place | null) => currencyOfCountry(city?.countryCode ?? '');

/** A profile as its form shows it. */
export function valuesOf(me: User, service: ProviderProfile | null, locale: string) {
  return {
    displayName: me.displayName,
    bio: me.bio,
    city: me.city,
    offering: isProvider(me.role) || service !== null,
    service: {
      category: (service?.category ?? USUAL_CATEGORY[me.role] ?? null) as string | null,
      serviceRadiusKm: String(service?.serviceRadiusKm ?? USUAL_RADIUS_KM),
      minPrice: service?.minPrice ? editableAmount(service.minPrice, service.currency, locale) : '',
      currency: service?.currency ?? currencyIn(me.city),
      tags: service?.tags.join(', ') ?? '',
    },
  };
}

export type ProfileValues = ReturnType<typeof valuesOf>;

export function profileSchema({ offering, service }: ProfileValues, locale: string) {
  const typedService = v.object({
    ...serviceFields,
    serviceRadiusKm: v.pipe(
      v.string(),
      v.transform(typed => typed.replace(/km\s*$/i, '')),
      typedCount(serviceFields.serviceRadiusKm),
    ),
    minPrice: typedAmount(v.nullable(serviceFields.minPrice, 0), service.currency, locale),
    tags: v.pipe(
      v.string(),
      v.transform(typed => [typed]),
      serviceFields.tags,
    ),
  });
  return v.object({
    ...aboutFields,
    service: offering ? typedService : v.fallback(v.null(), null),
  });
}
