import { createApp } from './App';
import { MISSING_SETTINGS, SETTINGS } from './config/settings';
import { SCREENS } from './navigation/screens';
import { MissingSettings } from './screens/setup/MissingSettings';
import { createConnection, initializeClients } from './services/api/connection';
import { phonePersistence } from './services/api/phonePersistence';
import { phoneDevice } from './services/phone/phoneDevice';

export function createReleaseApp() {
  if (MISSING_SETTINGS.length > 0) return () => <MissingSettings names={MISSING_SETTINGS} />;
  const { FIREBASE_API_KEY: apiKey, FIREBASE_PROJECT_ID: projectId } = SETTINGS;
  // The operator's `PaymentSheet` and `push` adapters go here.
  return createApp({
    connection: createConnection(`https://us-central1-${projectId}.cloudfunctions.net`, () =>
      initializeClients({ apiKey, projectId }, phonePersistence()),
    ),
    device: phoneDevice,
    screens: SCREENS,
    operator: {
      termsUrl: SETTINGS.TERMS_URL,
      privacyUrl: SETTINGS.PRIVACY_URL,
      supportEmail: SETTINGS.SUPPORT_EMAIL,
    },
  });
}
