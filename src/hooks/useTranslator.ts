import { getFixedT, type TFunction } from 'i18next';
import type { Language } from '../../domain/model/people';
import type { TextKey } from '../i18n';
import { useLanguage } from './useLanguage';

const translators: Partial<Record<Language, TFunction>> = {};

/** Creates a `t` that looks up each text without placeholder `values` only once. */
function createTranslator(language: Language): TFunction {
  const t = getFixedT(language);
  const staticTexts: Partial<Record<TextKey, string>> = {};
  const translateKey = (key: TextKey, values?: Record<string, unknown>) =>
    values ? t(key, values) : (staticTexts[key] ??= t(key));
  return translateKey as TFunction;
}

/** `t` for list rows and shared components. `useTranslation` copies the i18next instance on every mount. */
export function useTranslator(): TFunction {
  const language = useLanguage();
  return (translators[language] ??= createTranslator(language));
}
