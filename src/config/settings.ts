import {
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  MAPBOX_ACCESS_TOKEN,
  PRIVACY_URL,
  SUPPORT_EMAIL,
  TERMS_URL,
} from '@env';

const given = {
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  MAPBOX_ACCESS_TOKEN,
  PRIVACY_URL,
  SUPPORT_EMAIL,
  TERMS_URL,
};

/** The settings that a phone build takes from `.env`. A missing one is empty. */
export const SETTINGS = Object.fromEntries(
  Object.entries(given).map(([name, value]) => [name, value?.trim() ?? '']),
) as Record<keyof typeof given, string>;

export const MISSING_SETTINGS = Object.entries(SETTINGS).flatMap(([name, value]) =>
  value ? [] : [name],
);
