import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { t } from 'i18next';
import { speak } from '.';
import { LANGUAGES } from '../../domain/model/people';
import { en } from './locales/en';
import { es } from './locales/es';
import { getTranslator } from './translator';

const PLURAL_SUFFIX = /_(one|other|zero)$/;
const NAMES_WITH_SYNTAX = ['=1+1', '<b>Gala</b>', '{{count}}', '$t(common.retry)', '$& a;b\nc'];

const flat = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flat(text, `${prefix}${key}.`),
  );

const source = ['src', 'domain', 'functions/src']
  .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => path.join(folder, file)))
  .filter(file => /(?<!\.test)\.tsx?$/.test(file))
  .map(file => readFileSync(file, 'utf8'))
  .join('\n');

// The type checker fails on a key that the code uses and the English texts lack.
test('Spanish has the same keys as English, with the same placeholders', () => {
  const shape = texts =>
    Object.fromEntries(
      flat(texts).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
    );
  expect(shape(es)).toEqual(shape(en));
});

test('every key is used', () => {
  const words = new Set(source.match(/\w+/g));
  const templates = [...source.matchAll(/`(\w+\.[\w.]*(?:\$\{[^}]+\}[\w.]*)+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '(\\w+)')}$`),
  );
  // A key that a template builds counts only if the code also has the words that fill it.
  const isUsed = key =>
    source.includes(`'${key}'`) ||
    templates.some(template =>
      template
        .exec(key)
        ?.slice(1)
        .every(word => words.has(word)),
    );
  const keys = flat(en).map(([key]) =>
    key.replace(PLURAL_SUFFIX, '').replace(/^\w+\.refusals\./, 'refusals.'),
  );
  expect(keys.filter(key => !isUsed(key) && !isUsed(`${key}_one`))).toEqual([]);
});

test.each(NAMES_WITH_SYNTAX)('a name such as %j stays plain text in a sentence', label => {
  speak('en');
  expect(t('common.dateOf', { label, count: 3 })).toBe(`${label}, date`);
});

describe('getTranslator', () => {
  /** A value for each placeholder of `text`. */
  const createValues = (text, count) => ({
    ...Object.fromEntries([...text.matchAll(/{{(\w+)/g)].map(([, name]) => [name, `<${name}>`])),
    count,
  });

  test.each(LANGUAGES)('agrees with i18next on every text and plural form in %s', language => {
    speak(language);
    const calls = flat(en).flatMap(([key, text]) =>
      [2, 1, 0].map(count => [key.replace(PLURAL_SUFFIX, ''), createValues(text, count)]),
    );

    const texts = calls.map(([key, values]) => getTranslator(language)(key, values));

    expect(texts).toEqual(calls.map(([key, values]) => t(key, values)));
  });

  test('shows no placeholder for an undefined value', () => {
    speak('en');
    expect(getTranslator('en')('common.dateOf', { label: undefined })).toBe(', date');
  });

  test.each(NAMES_WITH_SYNTAX)('keeps the value %j as plain text', label => {
    speak('en');
    expect(getTranslator('en')('common.dateOf', { label, count: 3 })).toBe(`${label}, date`);
  });
});
