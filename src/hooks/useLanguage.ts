import { createContext, useContext } from 'react';
import { deviceLanguage } from '../i18n/locale';

export const LanguageContext = createContext(deviceLanguage());

export const useLanguage = () => useContext(LanguageContext);
