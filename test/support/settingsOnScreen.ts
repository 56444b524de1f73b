export async function openSettings(phone) {
  await phone.tab('Profile');
  await phone.tap('Settings');
}

/** Every key and value that the app has stored, as one text. */
export const keptOnDevice = phone => phone.page.evaluate(() => JSON.stringify(localStorage));
