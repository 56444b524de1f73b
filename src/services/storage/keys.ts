/** The version of what the app stores on the device. */
const FORMAT = 1;

export const deviceKey = (name: string) => `bunting/${FORMAT}/${name}`;
export const accountKey = (accountId: string, name: string) =>
  deviceKey(`accounts/${accountId}/${name}`);
