import { expect } from '@playwright/test';

/** Searches in an open Location Picker, and returns the suggestions for that very query. */
export async function suggestionsFor(phone, query) {
  await phone.fill({ 'Search for a place': query });
  const list = phone.role('group', 'Suggestions');
  await expect(list).toHaveAttribute('aria-busy', 'false');
  return list.getByRole('button');
}

/** In an open Location Picker, takes the first suggestion, types a venue line if given, and confirms. */
export async function pickPlace(phone, query, { venue } = {}) {
  await (await suggestionsFor(phone, query)).first().click();
  if (venue !== undefined) await phone.fill({ 'Venue or street': venue });
  await phone.tap('Confirm');
  await expect(phone.field('Search for a place')).toBeHidden();
}
