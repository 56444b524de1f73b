import { speak } from '../i18n';
import { getDeviceLanguage } from '../i18n/locale';
import { loadIntlResults } from '../services/storage/intlResults';
import { usePreferences } from './preferences';
import { openAccount, useSession } from './session';

/** Loads everything that the first frame needs from the device's storage. */
export async function loadStoredState(): Promise<void> {
  await Promise.all([loadSession(), loadPreferences()]);
}

async function loadSession() {
  await useSession.persist.rehydrate();
  const { accountId } = useSession.getState();
  if (!accountId) return;
  await openAccount(accountId);
  loadIntlResults();
}

async function loadPreferences() {
  await usePreferences.persist.rehydrate();
  const isUnreadable = !usePreferences.persist.hasHydrated();
  if (isUnreadable) usePreferences.setState({ language: getDeviceLanguage() });
  applyLanguage();
  usePreferences.subscribe(applyLanguage);
}

function applyLanguage() {
  speak(usePreferences.getState().language);
}
