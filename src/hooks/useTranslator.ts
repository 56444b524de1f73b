import { getFixedT, type TFunction } from 'i18next';
import type { Language } from '../../domain/model/people';
import { useLanguage } from './useLanguage';

const translators: Partial<Record<Language, TFunction>> = {};

/** `t` for list rows and their parts. `useTranslation` copies the i18next instance on every mount. */
export function useTranslator(): TFunction {
  const language = useLanguage();
  return (translators[language] ??= getFixedT(language));
}
