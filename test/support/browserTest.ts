import { test as base, expect } from '@playwright/test';
import { LiveMarket } from './liveMarket';
import { Phone } from './phone';

// Chromium itself logs every refused or dropped request, and Firestore logs being cut off.
const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore|WebSocket|\[vite\]/;

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  market: async ({}, provide) => {
    const market = await LiveMarket.open();
    await provide(market);
    await market.close();
  },

  /** Opens the app on a new phone, signed in if given an actor. A console error fails the test. */
  phoneOf: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (actor, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      // A push shows as a toast, which would cover whatever a test taps next.
      await context.addInitScript(() => void (localStorage['denied/notifications'] ??= 'true'));
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', error => errors.push(error.message));
      phone.page.on(
        'console',
        message => message.type() === 'error' && errors.push(message.text()),
      );
      await phone.open('');
      if (actor) {
        await phone.signIn(actor.email);
        await expect(phone.role('tab').first()).toBeVisible();
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors.filter(error => !NETWORK_NOISE.test(error))).toEqual([]);
  },
});

export { expect };
