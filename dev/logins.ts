/** Of every account that the seed and the tests make in the emulators. */
export const PASSWORD = 'bunting-dev';
