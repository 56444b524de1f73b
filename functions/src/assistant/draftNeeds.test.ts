import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { draftNeeds } from './draftNeeds';
import { EVENT_KINDS } from './drafting/eventKinds';
import { SERVICES } from './drafting/services';
import { splitTerms } from './text';

const getNotes = (description, locale = 'en-US') =>
  draftNeeds(description, locale).map(({ note }) => note);
const getCategories = description =>
  draftNeeds(description, 'en-US').map(({ category }) => category);
const sumCaps = (description, locale = 'en-US') =>
  sumBy(draftNeeds(description, locale), ({ budgetCap }) => budgetCap ?? 0);

describe('event kinds', () => {
  test('a wedding has its default needs', () => {
    expect(getNotes('wedding')).toEqual([
      'Venue',
      'Catering',
      'Drinks',
      'Cake',
      'DJ',
      'Flowers',
      'Photographer',
      'Planner',
    ]);
  });

  test('a misspelt kind drafts the same needs', () => {
    expect(getNotes('our weding')).toEqual(getNotes('wedding'));
  });

  test("a child's age selects the children's party", () => {
    expect(getNotes("my son's 6th birthday")).toEqual(getNotes('kids party'));
  });

  test('text that describes no event drafts nothing', () => {
    expect(draftNeeds('what is the capital of Peru', 'en-US')).toEqual([]);
  });

  test('notes are in the language of the locale', () => {
    expect(getNotes('boda', 'es-MX')).toContain('Fotógrafo');
  });
});

describe('requested services', () => {
  test('without an event kind, only the requested services are drafted', () => {
    expect(draftNeeds('a taco truck and a magician', 'en-US')).toEqual([
      { category: 'catering', note: 'Taco truck' },
      { category: 'performance', note: 'Magician' },
    ]);
  });

  test('a requested service replaces the default of its group', () => {
    expect(getNotes('wedding with a jazz band')).not.toContain('DJ');
  });

  test('"only need" omits the defaults', () => {
    expect(getNotes('I only need a florist for my wedding')).toEqual(['Florist']);
  });

  test('the list is limited to the maximum number of needs of an event', () => {
    const allServices = Object.values(SERVICES).map(({ names }) => splitTerms(names.en)[0]);
    expect(getNotes(allServices.join(', '))).toHaveLength(20);
  });
});

describe('exclusions', () => {
  test.each([
    ['wedding, no DJ', 'performance'],
    ['birthday without a DJ', 'performance'],
    ['wedding, no DJ, flowers or planner', 'decor'],
    ['wedding, we already have a venue', 'venue'],
    ['birthday in our backyard', 'venue'],
    ['graduation, my uncle is doing the food', 'catering'],
    ['wedding, my cousin will DJ', 'performance'],
    ['wedding, the venue and the flowers are sorted', 'venue'],
    ['wedding at the Hilton', 'venue'],
    ['graduation, homemade food', 'catering'],
    ['boda sin fotógrafo', 'other'],
    ['boda, la comida la hace mi tío', 'catering'],
  ])('%j has no %s need', (description, category) => {
    expect(getCategories(description)).not.toHaveLength(0);
    expect(getCategories(description)).not.toContain(category);
  });

  test.each([
    ["wedding, we don't have a venue", 'Venue'],
    ['wedding, we have everything but a DJ', 'DJ'],
    ['wedding, we have a venue and a DJ is needed', 'DJ'],
    ['wedding, no venue yet', 'Venue'],
    ['wedding, no DJ but a band', 'Band'],
    ['birthday, no cake, a taco truck', 'Taco truck'],
    ['wedding, we have a venue and need a magician', 'Magician'],
    ['wedding, no kids, with a DJ', 'DJ'],
  ])('%j still has %s', (description, note) => {
    expect(getNotes(description)).toContain(note);
  });
});

describe('guest count', () => {
  test.each([
    ['wedding for 80', 80],
    ['wedding, 1,200 guests', 1200],
    ['party for a hundred and fifty people', 150],
    ['party, 80-100 guests', 100],
    ['party, 20 kids and 10 adults', 30],
    ['50th birthday on 14 June 2031, 40 people', 40],
    ['boda, somos treinta y cinco', 35],
  ])('%j has %i guests', (description, guestCount) => {
    expect(getNotes(description)).toContain(`Venue for ${guestCount} guests`);
  });
});

describe('budget', () => {
  test.each([
    ['wedding, $5k', 'en-US', 5000_00],
    ['wedding, 5.000 €', 'en-US', 5000_00],
    ['boda, 5.000 €', 'es-ES', 5000_00],
    ['boda, 1.200,50 euros', 'es-ES', 1200_50],
    ['wedding, budget of 12,000', 'en-US', 12_000_00],
    ['wedding for 80, 50 per head', 'en-US', 4000_00],
    ['wedding, between $3,000 and $4,000', 'en-US', 4000_00],
    ['wedding, two thousand five hundred dollars', 'en-US', 2500_00],
    ['boda, presupuesto de 15 mil', 'es-ES', 15_000_00],
    ['wedding, ¥500,000', 'en-US', 500_000],
    ['wedding, budget 500000', 'en-JP', 500_000],
    ['40th birthday in 2031 for 60 people, $900', 'en-US', 900_00],
  ])('%j in %s has caps that sum to %i', (description, locale, expected) => {
    expect(sumCaps(description, locale)).toBe(expected);
  });

  test.each([
    'my 50th birthday',
    'wedding in 2031',
    'low budget 2031 wedding',
    'party on a budget, 500 guests',
    'festival for 5k people',
    'charity 5k run',
    'concert, tickets are $20',
    'wedding, 50 per head',
  ])('%j has no caps', description => {
    expect(sumCaps(description)).toBe(0);
  });

  test('an amount for one service is its cap', () => {
    expect(draftNeeds('wedding, budget $9,000, $700 for the DJ', 'en-US')).toContainEqual({
      category: 'performance',
      note: 'DJ',
      budgetCap: 700_00,
    });
  });

  test('the caps of any kind sum to any budget', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...EVENT_KINDS),
        fc.integer({ min: 1, max: 1e9 }),
        (kind, dollars) => {
          expect(sumCaps(`${splitTerms(kind.terms)[0]}, budget $${dollars}`)).toBe(dollars * 100);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('services outside the vocabulary', () => {
  test.each([
    ['I need a falconer and a DJ', 'Falconer'],
    ['we want a magician and a snow machine for the kids', 'Snow machine'],
    ['gala with a calligrapher', 'Calligrapher'],
    ['boda con un trapecista', 'Trapecista'],
  ])('%j drafts %j', (description, note) => {
    expect(draftNeeds(description, 'en-US')).toContainEqual({ category: 'other', note });
  });

  test.each([
    "wedding, we don't need a falconer",
    'wedding with a pirate theme',
    'wedding with a toddler',
    'I need a list for a wedding',
  ])('%j drafts only the defaults', description => {
    expect(getNotes(description)).toEqual(getNotes('wedding'));
  });
});

test('an unlabeled number after the guest count is the budget', () => {
  expect(sumCaps('charity gala, 300 guests, 40000')).toBe(40000_00);
});
