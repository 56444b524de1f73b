import type { Language } from '../../domain/model/people';
import { deviceLanguage } from '../i18n/locale';
import type { Scheme } from '../theme/tokens';
import { deviceStore } from './stored';

interface Preferences {
  appearance: Scheme | 'system';
  language: Language;
}

export const usePreferences = deviceStore<Preferences>('preferences', {
  appearance: 'system',
  language: deviceLanguage(),
});
