/** Of every account that the seed and the tests make in the emulators. */
export const PASSWORD = 'bunting-dev';

/** The seed has one account named after each role, and a few more providers. */
export const seededEmail = (login: string) => `${login}@bunting.example`;
