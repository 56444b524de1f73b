import { expect } from '@playwright/test';
import { newId } from '../../dev/actors';
import { PASSWORD } from '../../dev/logins';
import { pickPlace } from './pickPlace';

/** From Welcome to Profile Setup. The role is named as its card shows it. Returns the e-mail. */
export async function signUp(phone, { name, role, email = `${newId()}@example.com` }) {
  await phone.tap('Create account');
  await phone.fill({ 'Display name': name, 'E-mail': email, Password: PASSWORD });
  await phone.choose(role);
  await phone.tap('Create account');
  return email;
}

export async function chooseCity(phone, city) {
  await phone.tap(/^City:/);
  await pickPlace(phone, city);
}

/** From Profile Setup to Home. `fields` are typed by their labels. */
export async function setUpProfile(phone, { city, category, fields = {} }) {
  await chooseCity(phone, city);
  if (category) await phone.choose(category);
  await phone.fill(fields);
  await phone.tap('Save');
  await expect(phone.role('tab', 'Home')).toBeVisible();
}

/** From Welcome to Home. Returns the e-mail. */
export async function signUpOnScreen(phone, person) {
  const email = await signUp(phone, person);
  await setUpProfile(phone, person);
  return email;
}
