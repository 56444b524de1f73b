import { getFixedT, type TFunction } from 'i18next';
import type { Language } from '../../domain/model/people';
import type { TextKey } from '.';

const MAX_CACHED_TEXTS = 2_000;

const translators: Partial<Record<Language, TFunction>> = {};

function createTranslator(language: Language): TFunction {
  const t = getFixedT(language);
  const texts = new Map<string, string>();
  const translateKey = (key: TextKey, values?: Record<string, unknown>) => {
    if (texts.size >= MAX_CACHED_TEXTS) texts.clear();
    const cacheKey = values ? key + JSON.stringify(values) : key;
    if (!texts.has(cacheKey)) texts.set(cacheKey, t(key, values));
    return texts.get(cacheKey);
  };
  return translateKey as TFunction;
}

/** Returns a `t` that caches its results, because list rows repeat texts and i18next lookups are slow. */
export const getTranslator = (language: Language) =>
  (translators[language] ??= createTranslator(language));
