import * as v from 'valibot';
import { place } from '../../domain/fields';
import { gazetteerIn } from '../../functions/src/places/gazetteer';
import { market, outcomeOf } from '../support/serverTest';

let owner;
beforeEach(async () => {
  owner = await market.join('owner');
});

const search = (query, near = null) => owner.call('searchPlaces', { query, near });

/** Holds the first suggestion for each query to the address beside it. */
async function expectFirst(expected) {
  const found = {};
  for (const query of Object.keys(expected))
    found[query] = (await search(query))[0]?.formattedAddress;
  expect(found).toEqual(expected);
}

test('a town is found without its accents, in another language, abbreviated or half typed', () =>
  expectFirst({
    zurich: 'Zürich, Zurich, Switzerland',
    lodz: expect.stringMatching(/^Łódź, .*Poland$/),
    München: 'Munich, Bavaria, Germany',
    ['München'.normalize('NFD')]: 'Munich, Bavaria, Germany',
    Bombay: 'Mumbai, Maharashtra, India',
    東京: 'Tokyo, Japan',
    'st louis': 'St. Louis, Missouri, United States',
    'FT. LAUDERDALE': 'Fort Lauderdale, Florida, United States',
    'N.Y.C.': 'New York City, New York, United States',
    '  winston   salem ': 'Winston-Salem, North Carolina, United States',
    amsterd: expect.stringMatching(/^Amsterdam, .*Netherlands$/),
  }));

test('one missing, extra, wrong or swapped letter is forgiven', () =>
  expectFirst({
    chicgo: 'Chicago, Illinois, United States',
    Bosston: 'Boston, Massachusetts, United States',
    'san fransisco': 'San Francisco, California, United States',
    Pheonix: 'Phoenix, Arizona, United States',
  }));

test('a region or country after the name picks among namesakes', () =>
  expectFirst({
    'Toronto, ON': 'Toronto, Ontario, Canada',
    'Toronto, OH': 'Toronto, Ohio, United States',
    'london ky': 'London, Kentucky, United States',
    'Paris, Tex': 'Paris, Texas, United States',
    'Perth, Reino Unido': 'Perth, Scotland, United Kingdom',
    'Newcastle NSW 2300': 'Newcastle, New South Wales, Australia',
  }));

test('a large city is found by its initials', () =>
  expectFirst({ KL: expect.stringMatching(/^Kuala Lumpur/) }));

test('a Mexican state is found by its abbreviation', () =>
  expectFirst({ 'León, Gto.': expect.stringMatching(/Guanajuato, Mexico$/) }));

test('whatever precedes the town comes back as the venue line', async () => {
  expect((await search('10 Downing Street, London'))[0]).toMatchObject({
    venue: '10 Downing Street',
    city: 'London',
    timeZone: 'Europe/London',
  });
  await expectFirst({
    '221B Baker Street London': '221B Baker Street, London, England, United Kingdom',
    'London Road, Reading': 'London Road, Reading, England, United Kingdom',
    'Central Park, New York': 'Central Park, New York City, New York, United States',
    'The Driskill, 604 Brazos St, Austin, TX 78701':
      'The Driskill, 604 Brazos St, Austin, Texas, United States',
    'Via Roma 1, Valnegra, Lombardy, Italy': 'Via Roma 1, Valnegra, Lombardy, Italy',
    'Via Dante 7, 20121 Milano MI, Italia': 'Via Dante 7, 20121, Milan, Lombardy, Italy',
    '<b>Gala</b> {{count}}, Oslo': '<b>Gala</b> {{count}}, Oslo, Norway',
  });
});

test('the nearer of two namesakes comes first', async () => {
  const [boston, seattle] = [
    { lat: 42.36, lng: -71.06 },
    { lat: 47.61, lng: -122.33 },
  ];
  expect((await search('Portland', boston))[0].town.label).toContain('Maine');
  expect((await search('Portland', seattle))[0].town.label).toContain('Oregon');
});

test('text that names no town finds nothing, and empty or overlong text is refused', async () => {
  for (const query of ['?!', '78701', '🎉', 'xqzvwk', '123 Lincoln Avenue', '12 Lincoln St'])
    expect(await search(query)).toEqual([]);
  expect(await outcomeOf(search('   '))).toBe('required');
  expect(await outcomeOf(search('a'.repeat(301)))).toBe('too_long');
});

test('a pin belongs to the city around it, though a suburb has a nearer centre', async () => {
  const townAt = async (lat, lng) => (await owner.call('townsAround', { lat, lng }))[0];
  expect(await townAt(48.8584, 2.2945)).toMatchObject({ city: 'Paris', timeZone: 'Europe/Paris' });
  expect(await townAt(30.52, -97.67)).toMatchObject({ city: 'Round Rock' });
  expect(await townAt(-16.5, -179.99)).toMatchObject({ countryCode: 'FJ' });
});

test('a town keeps its own region where the regions have been renumbered', async () => {
  expect((await search('Saigon'))[0].town.label).toMatch(/^Ho Chi Minh City, (Ho Chi .*)?Vietnam$/);
});

test('every bundled town is a place that an event can hold', () => {
  const gazetteer = gazetteerIn(market.backend.dataFolder);
  const towns = [...gazetteer.populations.keys()];
  expect(towns.length).toBeGreaterThan(190_000);
  expect(towns.filter(town => !v.is(place, gazetteer.placeOf(town)))).toEqual([]);
});
