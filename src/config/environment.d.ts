declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const MAPBOX_ACCESS_TOKEN: string | undefined;
  export const TERMS_URL: string | undefined;
  export const PRIVACY_URL: string | undefined;
  export const SUPPORT_EMAIL: string | undefined;
}
