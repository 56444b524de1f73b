import { test as base, expect } from '@playwright/test';
import { clearFirestore } from '../../dev/stack/clearFirestore';
import { pointAt } from '../../dev/stack/emulators';
import { PROJECT_ID } from '../../dev/stack/ports';
import { assertIndexesDeclared } from '../indexes/indexUsage';
import { LiveMarket } from './liveMarket';
import { Phone } from './phone';

// Chromium itself logs every refused or dropped request, and Firestore logs being cut off.
const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore|WebSocket|\[vite\]/;

/** Excludes the SVG spinner that ends a list with more pages, which has the same label. */
const locateSkeleton = phone =>
  phone.role('progressbar', /^(Loading|Cargando)/).filter({ hasNot: phone.page.locator('svg') });

/** Closing a context fires no `pagehide`, on which the app ends its Firestore listeners. */
async function closeContext(context) {
  await Promise.all(context.pages().map(page => page.goto('about:blank')));
  await context.close();
}

export const test = base.extend({
  /** This worker's emulators, emptied unless they are the dev stack's. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  stack: async ({}, provide, { parallelIndex }) => {
    const stack = JSON.parse(process.env.BUNTING_STACKS)[parallelIndex];
    pointAt(stack.ports);
    if (!stack.keepsData) await clearFirestore();
    await provide(stack);
    await assertIndexesDeclared(PROJECT_ID);
  },

  baseURL: ({ stack }, provide) => provide(stack.appUrl),

  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- `stack` must be set up first.
  market: async ({ stack }, provide) => {
    const market = await LiveMarket.open();
    await provide(market);
    await market.settle();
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
      await context.addInitScript(() => {
        if (location.href !== 'about:blank') localStorage['denied/notifications'] ??= 'true';
      });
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
        // The emulator can miss a write that lands while Home's listeners are attaching.
        await expect(locateSkeleton(phone)).toHaveCount(0);
      }
      return phone;
    });
    const appErrors = errors.filter(error => !NETWORK_NOISE.test(error));
    await Promise.all(contexts.map(closeContext));
    expect(appErrors).toEqual([]);
  },
});

export { expect };
