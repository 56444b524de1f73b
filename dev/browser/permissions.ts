export const PERMISSIONS = ['photos', 'location', 'notifications'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** A browser has no photo permission to refuse, so the dev panel plays the phone's settings. */
export const isDenied = (permission: Permission) =>
  localStorage.getItem(`denied/${permission}`) === 'true';

export const setDenied = (permission: Permission, denied: boolean) =>
  localStorage.setItem(`denied/${permission}`, String(denied));
