import { createContext, useContext } from 'react';
import type { Language } from '../../domain/model/people';

export const LanguageContext = createContext<Language>('en');

export const useLanguage = () => useContext(LanguageContext);
