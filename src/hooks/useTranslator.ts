import { getTranslator } from '../i18n/translator';
import { useLanguage } from './useLanguage';

/** `t` for list rows and shared components. `useTranslation` copies the i18next instance on every mount. */
export const useTranslator = () => getTranslator(useLanguage());
