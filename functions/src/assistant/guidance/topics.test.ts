import { flattenObject } from 'es-toolkit';
import { en } from '../../../../src/i18n/locales/en';
import { es } from '../../../../src/i18n/locales/es';
import { screensFor, tabsFor } from '../../../../src/navigation/access';
import { CONCEPTS } from './parseQuestion';
import { TOPICS } from './topics';

test.each(Object.entries({ en, es }))(
  'every quoted label in %s exists in the app',
  (language, texts) => {
    const labels = Object.values(flattenObject(texts)).map(label =>
      label.replace(' ({{count}})', ''),
    );
    const quoted = TOPICS.flatMap(
      topic => topic[language].answer.match(/(?<=[“«]).+?(?=[”»])/g) ?? [],
    );
    expect(quoted.filter(label => !labels.includes(label))).toEqual([]);
  },
);

test('every topic links to a screen that each of its roles can access', () => {
  const getScreens = role => ['Home', ...tabsFor(role), ...screensFor({ role, city: {} })];
  const inaccessible = TOPICS.filter(({ roles, screen }) =>
    roles.some(role => !getScreens(role).includes(screen)),
  );
  expect(inaccessible.map(({ id }) => id)).toEqual([]);
});

test('every pattern consists of defined concepts', () => {
  const names = TOPICS.flatMap(({ patterns }) => patterns.match(/\w+/g));
  expect(names.filter(name => !(name in CONCEPTS))).toEqual([]);
});
