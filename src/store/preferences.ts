import type { Language } from '../../domain/model/people';
import { getDeviceLanguage } from '../i18n/locale';
import type { Scheme } from '../theme/tokens';
import { deviceStore } from './stored';

interface Preferences {
  appearance: Scheme | 'system';
  language: Language;
}

export const usePreferences = deviceStore<Preferences>('preferences', {
  appearance: 'system',
  language: 'en',
});

// Reading the device's language takes a slow `Intl` call, which stored preferences make unnecessary.
usePreferences.persist.setOptions({
  merge: (stored, defaults) => ({ ...defaults, ...(stored ?? { language: getDeviceLanguage() }) }),
});
