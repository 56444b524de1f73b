import * as v from 'valibot';
import { refusalOfRule } from '../../../domain/refusals';
import { profileSchema, valuesOf } from './profileValues';

const town = { lat: 40.42, lng: -3.7, label: 'Madrid, Spain' };
const city = {
  placeId: 'madrid',
  lat: town.lat,
  lng: town.lng,
  formattedAddress: town.label,
  city: 'Madrid',
  countryCode: 'ES',
  timeZone: 'Europe/Madrid',
  venue: '',
  town,
};
const band = { role: 'performer', displayName: 'Los Faroles', bio: '', city };

function read(typed, me = band) {
  const initial = valuesOf(me, null, 'es-ES');
  const values = { ...initial, service: { ...initial.service, ...typed } };
  const { output, issues } = v.safeParse(profileSchema(values, 'es-ES'), values);
  return issues ? [v.getDotPath(issues[0]), refusalOfRule(issues[0].message).code] : output.service;
}

test("an untouched service has the role's category, the city's currency and no minimum", () => {
  expect(read({})).toEqual({
    category: 'performance',
    serviceRadiusKm: 50,
    minPrice: 0,
    currency: 'EUR',
    tags: [],
  });
});

test('a service is read as people type it, and reopens unchanged', () => {
  const saved = read({
    serviceRadiusKm: ' 80 km',
    minPrice: '1.200,50 €',
    tags: 'Jazz, jazz,Soul',
  });
  expect(saved).toMatchObject({ serviceRadiusKm: 80, minPrice: 1200_50, tags: ['Jazz', 'Soul'] });
  expect(read(valuesOf(band, saved, 'es-ES').service)).toEqual(saved);
});

test.each([
  ['serviceRadiusKm', '0', 'too_small'],
  ['serviceRadiusKm', '501', 'too_large'],
  ['serviceRadiusKm', '30 miles', 'not_whole'],
  ['minPrice', '-5', 'amount_negative'],
  ['tags', [...'abcdefghijk'].join(), 'too_many'],
  ['tags', 'x'.repeat(31), 'tag_too_long'],
])('%s of %j is refused beside its field', (field, typed, code) => {
  expect(read({ [field]: typed })).toEqual([`service.${field}`, code]);
});

test('a planner who offers no service is not held to its fields', () => {
  expect(read({ serviceRadiusKm: '' }, { ...band, role: 'planner' })).toBeNull();
});

test.each(['🎉', '宴'])('a name may have 60 of %s, as on the server', character => {
  const isValidName = displayName => {
    const values = { ...valuesOf(band, null, 'es-ES'), displayName };
    return v.is(profileSchema(values, 'es-ES'), values);
  };
  expect(isValidName(character.repeat(60))).toBe(true);
  expect(isValidName(character.repeat(61))).toBe(false);
});
