import fc from 'fast-check';
import { cleanTags } from './tags';

test.each([
  ['Vegan, vegan , BBQ,,', ['Vegan', 'BBQ']],
  ['live  band;jazz\nsoul', ['live band', 'jazz', 'soul']],
  ['#vegan #halal,#bbq', ['vegan', 'halal', 'bbq']],
  ['#1 DJ, C# covers', ['#1 DJ', 'C# covers']],
  ['婚礼，生日、派对', ['婚礼', '生日', '派对']],
  ['Cafe\u0301, café', ['Café']],
  ['  ', []],
])('%j gives %j', (typed, tags) => {
  expect(cleanTags([typed])).toEqual(tags);
});

test('saved tags come back unchanged from being shown and saved again', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'aA1#,; \n') });
  fc.assert(
    fc.property(typing, typed => {
      const saved = cleanTags([typed]);
      expect(cleanTags([saved.join(', ')])).toEqual(saved);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
