import { PHONE_CODE } from '../../domain/actions/accounts';
import { RATES } from '../../domain/rates';
import { market, outcomeOf } from '../support/serverTest';
import { codeSentTo } from '../support/texts';

jest.mock('firebase-functions/logger');

const NUMBER = '+15125550142';

let vendor;
beforeEach(async () => {
  vendor = await market.join('vendor');
});

const send = (phone = '(512) 555-0142') => vendor.call('sendPhoneCode', { phone });
const newCode = () => send().then(() => codeSentTo(market, NUMBER));
const answer = (code, requestId) => vendor.call('tryPhoneCode', { code }, requestId);
const wait = time => market.travelTo(market.now() + time);

test('the right code earns the mark on the profile and on bids, and works once', async () => {
  const event = await market.publish(await market.join('owner'));
  const bid = await market.bid(vendor, event.needId);
  const marks = async () => {
    await market.settle();
    const copies = [
      await market.get('profiles', vendor.id),
      (await market.get('bids', bid.id)).provider,
    ];
    expect(JSON.stringify(copies)).not.toContain(NUMBER);
    return copies.map(copy => copy.phoneVerified);
  };

  const { code } = await newCode();
  expect(Object.values(await market.get('phoneCodes', vendor.id))).not.toContain(code);
  expect(await marks()).toEqual([false, false]);
  expect(await answer(` ${code.slice(0, 3)} ${code.slice(3)}`)).toEqual({ verified: true });
  expect(await market.get('users', vendor.id)).toMatchObject({ phone: NUMBER });
  expect(await marks()).toEqual([true, true]);

  await vendor.call('removePhone', {});
  expect(await outcomeOf(answer(code))).toBe('code_expired');
  expect(await marks()).toEqual([false, false]);
});

test('wrong tries are counted, a repeated request once, until even the right code fails', async () => {
  const { code, wrong } = await newCode();
  expect(await outcomeOf(answer('12345'))).toBe('code_malformed');
  for (let triesLeft = PHONE_CODE.tries - 1; triesLeft >= 0; triesLeft--) {
    await answer(wrong, `try${triesLeft}`);
    expect(await answer(wrong, `try${triesLeft}`)).toEqual({ verified: false, triesLeft });
  }
  expect(await outcomeOf(answer(code))).toBe('code_exhausted');
  expect(await market.get('users', vendor.id)).toMatchObject({ phone: null });
});

test('a code expires, and belongs to the account that asked for it', async () => {
  const { code } = await newCode();
  const other = await market.join('owner');
  expect(await outcomeOf(other.call('tryPhoneCode', { code }))).toBe('code_expired');
  await wait(PHONE_CODE.life);
  expect(await outcomeOf(answer(code))).toBe('code_expired');
});

test('a quick repeat sends nothing, and later codes differ until the rate is used up', async () => {
  const codes = new Set();
  for (let sent = 0; sent < RATES.code.limit; sent++) {
    codes.add((await newCode()).code);
    expect(await send(NUMBER)).toEqual({ sentTo: '+1 512 555 0142' });
    await wait(PHONE_CODE.resendAfter);
  }
  expect(codes.size).toBeGreaterThan(1);
  expect(await outcomeOf(send())).toBe('rate_limited');
  expect(await market.list('localSms')).toHaveLength(RATES.code.limit);
});

test("the text is in the account's language", async () => {
  vendor = await market.join('vendor', { language: 'es' });
  await send();
  expect((await market.list('localSms'))[0].text).toContain('es tu código');
});

test('a bad number, a failing service and a missing one each get their reason', async () => {
  const { adapters } = market.backend;
  const { sms } = adapters;
  expect(await outcomeOf(send('555-0142'))).toBe('phone_invalid');
  adapters.sms = undefined;
  expect(await outcomeOf(send())).toBe('sms_unavailable');
  adapters.sms = { send: () => Promise.reject('The SMS service is down') };
  expect(await outcomeOf(send())).toBe('sms_failed');

  adapters.sms = sms;
  expect(await answer((await newCode()).code)).toEqual({ verified: true });
});
