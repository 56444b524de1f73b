import i18next, { type TFunction } from 'i18next';
import type { Language } from '../../domain/model/people';
import type { TextKey } from '.';

const MAX_CACHED_TEMPLATES = 2_000;

const translators: Partial<Record<Language, TFunction>> = {};

function createTranslator(language: Language): TFunction {
  const t = i18next.getFixedT(language);
  const templates = new Map<string, string>();

  /** The text of `key` with its placeholders unfilled. `count` selects the plural form. */
  function getTemplate(key: TextKey, count?: number): string {
    if (templates.size >= MAX_CACHED_TEMPLATES) templates.clear();
    const cacheKey = count === undefined ? key : `${key} ${count}`;
    if (!templates.has(cacheKey))
      templates.set(cacheKey, t(key, { count, skipInterpolation: true }));
    return templates.get(cacheKey)!;
  }

  function translateKey(key: TextKey, values?: Record<string, unknown>): string {
    const template = getTemplate(key, values?.count as number | undefined);
    if (!values) return template;
    // `t` also passes `values` as the options, which makes an undefined value an empty string.
    return i18next.services.interpolator.interpolate(template, values, language, values);
  }

  return translateKey as TFunction;
}

/**
 * Returns a `t` that looks up each text once, because i18next's lookups slow down list rows. It takes
 * placeholder values and `count`, and supports no other i18next option and no `$t()` nesting.
 */
export const getTranslator = (language: Language) =>
  (translators[language] ??= createTranslator(language));
