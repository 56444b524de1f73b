import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PASSWORD } from '../../dev/logins';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
export const VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };

const LOOKS = [
  ['dark', SMALL_VIEWPORT],
  ...(process.env.SCREENSHOTS
    ? [
        ['dark', VIEWPORT],
        ['light', SMALL_VIEWPORT],
      ]
    : []),
  ['light', VIEWPORT],
];

/** The app in one browser, driven by what a person sees. Screens further down the stack are ignored. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  text = text => this.page.getByText(text).filter({ visible: true });
  role = (role, name) => this.page.getByRole(role, { name });
  /** A list card that contains this text. */
  card = text => this.page.getByRole('article').filter({ hasText: text });
  field = label =>
    this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  /** A string must be the whole name. An open dialog's button wins over the screen's. */
  button = name => this.page.getByRole('button', { name, exact: true }).last();

  tap = name => this.button(name).click();
  tab = name => this.role('tab', name).click();
  choose = name => this.role('radio', name).last().click();
  back = () => this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  sees = text => expect(this.text(text).first()).toBeVisible();
  lacks = text => expect(this.text(text)).toHaveCount(0);
  /** Starts the app afresh at a `bunting://` path. */
  open = path => this.page.goto(`/${path}`);
  allow = permission =>
    this.page.evaluate(name => localStorage.setItem(`denied/${name}`, 'false'), permission);
  deny = permission =>
    this.page.evaluate(name => localStorage.setItem(`denied/${name}`, 'true'), permission);

  /** Fills fields by their labels. */
  async fill(fields) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  /** Sets a date and time field to YYYY-MM-DDTHH:mm. */
  async setTime(label, local) {
    const [date, time] = local.split('T');
    for (const [part, value] of Object.entries({ date, time })) {
      await this.tap(new RegExp(`^${label}, ${part}`));
      await this.fill({ [`${label}, ${part}`]: value });
      await this.tap('Done');
    }
  }

  async signIn(email, password = PASSWORD) {
    await this.tap('Sign in');
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
  }

  async setOffline(offline) {
    await this.page.context().setOffline(offline);
    if (!offline) await this.page.evaluate(restoreOnlineState);
  }

  /** Restarts the app with no network. Its own files still load, as they do from a phone's storage. */
  async restartOffline() {
    const { origin } = new URL(this.page.url());
    await this.page.route(`${origin}/**`, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    // Chromium no longer counts a page served this way as local, so reaching the emulators needs leave.
    await this.page.context().grantPermissions(['local-network-access'], { origin });
    await this.setOffline(true);
    const initScript = await this.page.addInitScript(overrideOnlineState);
    await this.page.reload();
    await initScript.dispose();
  }

  /**
   * Holds the screen as it stands to WCAG AA and to its width, in light and dark and on a small
   * phone. Under `npm run screenshots` it also saves a picture of each.
   */
  async inspect(name) {
    const { page } = this;
    for (const [colorScheme, viewport] of LOOKS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await page.evaluate(untilStill);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });
      expect.soft(await page.evaluate(textPastTheEdge), `${name} overflows`).toEqual([]);
      if ((colorScheme === 'dark') !== (viewport === SMALL_VIEWPORT)) continue;
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_AA)
        .setLegacyMode()
        .analyze();
      const faults = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
      );
      expect.soft(faults, `${name} in ${colorScheme}`).toEqual([]);
    }
  }
}

/** Chromium resets `navigator.onLine` on a reload, although it keeps blocking requests. */
function overrideOnlineState() {
  Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
}

function restoreOnlineState() {
  delete navigator.onLine;
  dispatchEvent(new Event('online'));
}

async function untilStill() {
  const ending = document
    .getAnimations()
    .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
  await Promise.allSettled([document.fonts.ready, ...ending.map(({ finished }) => finished)]);
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
}

function textPastTheEdge() {
  const pans = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      element.matches('.maplibregl-map') ||
      pans(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input, textarea')]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true]') &&
        !pans(element.parentElement),
    )
    .filter(element => element.getBoundingClientRect().right > innerWidth + 1)
    .map(element => element.textContent);
}
