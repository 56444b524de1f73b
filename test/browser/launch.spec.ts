import { deviceKey } from '../../src/services/storage/keys';
import { expect, test } from '../support/browserTest';

/** Has no daylight saving time. Near a clock change, each minute's offset needs its own `Intl` call. */
const TIME_ZONE = 'America/Regina';

/** Runs in the page. Counts the `Intl` formats that are created before a list card is on the page. */
function countEarlyFormats() {
  window.earlyFormatCount = 0;
  for (const name of ['DateTimeFormat', 'NumberFormat'])
    Intl[name] = new Proxy(Intl[name], {
      construct(Format, args) {
        if (!document.querySelector('[role=article]')) window.earlyFormatCount++;
        return new Format(...args);
      },
    });
}

/** Runs in the page. */
function overrideDeviceOptions(options) {
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.resolvedOptions = function () {
    return { ...resolvedOptions.call(this), ...options };
  };
}

async function openHomeWithEvent(market, phoneOf, role) {
  const city = { ...market.town, timeZone: TIME_ZONE };
  const user = await market.join(role, { city });
  const owner = role === 'owner' ? user : await market.join('owner');
  await market.publish(owner, {
    title: 'Street fair',
    visibility: 'public',
    needs: ['performance'],
    place: city,
    timeZone: TIME_ZONE,
  });
  const phone = await phoneOf(user, { timezoneId: TIME_ZONE });
  await phone.sees('Street fair');
  return phone;
}

for (const role of ['owner', 'performer', 'seeker'])
  test(`a returning ${role} sees Home before any Intl format is created`, async ({
    market,
    phoneOf,
  }) => {
    const phone = await openHomeWithEvent(market, phoneOf, role);

    await phone.page.addInitScript(countEarlyFormats);
    await phone.page.reload();

    await phone.sees('Street fair');
    expect(await phone.page.evaluate(() => window.earlyFormatCount)).toBe(0);
  });

test('Home names the venue’s zone after a launch in another time zone', async ({
  market,
  phoneOf,
}) => {
  const phone = await openHomeWithEvent(market, phoneOf, 'owner');
  await phone.lacks(/GMT/);

  await phone.page.addInitScript(overrideDeviceOptions, { timeZone: 'Asia/Tokyo' });
  await phone.page.reload();

  await phone.sees(/GMT−6/);
});

test('Home uses the new region’s formats after a launch in another locale', async ({
  market,
  phoneOf,
}) => {
  const phone = await openHomeWithEvent(market, phoneOf, 'owner');
  await phone.sees(/\d\s[AP]M/);

  await phone.page.addInitScript(overrideDeviceOptions, { locale: 'en-GB' });
  await phone.page.reload();

  await phone.sees('Street fair');
  await phone.lacks(/\d\s[AP]M/);
});

test('a first launch uses the device’s language', async ({ phoneOf }) => {
  const phone = await phoneOf(null, { locale: 'es-MX' });

  await expect(phone.button('Iniciar sesión')).toBeVisible();
});

test('a launch with unreadable preferences uses the device’s language', async ({ phoneOf }) => {
  const phone = await phoneOf(null, { locale: 'es-MX' });
  await phone.page.evaluate(key => localStorage.setItem(key, '{'), deviceKey('preferences'));

  await phone.page.reload();

  await expect(phone.button('Iniciar sesión')).toBeVisible();
});
