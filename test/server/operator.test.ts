import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { drawAvatar } from '../../dev/seed/pictures';
import { COMMANDS } from '../../functions/src/operator/commands';
import { market, outcomeOf } from '../support/serverTest';

const REMOVED = 'Removed by Bunting';

async function operate(name, ...args) {
  const printed = await COMMANDS[name].run(market.backend, ...args);
  await market.settle();
  return printed;
}

/** Runs the real command, which inherits the addresses of this test's emulators. */
function inShell(...args) {
  expect(process.env.FIRESTORE_EMULATOR_HOST).toMatch(/^127\.0\.0\.1:/);
  const env = { ...process.env, GOOGLE_CLOUD_PROJECT: market.app.options.projectId };
  return promisify(execFile)('npm', ['run', '-s', 'operator', '--', ...args], { env });
}

async function report(reporter, target, note = '') {
  await reporter.call('report', { target, reason: 'offensive', note });
  return (await market.list('reports', { status: 'open' }))[0].id;
}

test('the command lists a report with its words made harmless, and explains a mistake', async () => {
  const vendor = await market.join('vendor', { bio: 'Hi\u001b[2J\u009b2J\nReport forged' });
  const id = await report(await market.join('owner'), { kind: 'person', id: vendor.id }, 'Look');

  const { stdout } = await inShell('reports');
  expect(stdout.match(/^Report \w+/gm)).toEqual([`Report ${id}`]);
  expect(stdout).toContain(`person ${vendor.id}`);
  expect(stdout).toContain('"Look"');
  expect(stdout.replaceAll('\n', '')).not.toMatch(/\p{Cc}/u);

  const failure = text => ({ code: 1, stderr: expect.stringContaining(text) });
  await Promise.all([
    expect(inShell('close')).rejects.toMatchObject(failure('close REPORT')),
    expect(inShell('close', 'nothing')).rejects.toMatchObject(failure('That does not exist.')),
  ]);
  await operate('close', id);
  expect(await operate('reports')).toBe('No open reports.');
});

test("a reported photo and profile are removed, and the report's picture can be saved", async () => {
  const owner = await market.join('owner');
  const vendor = await market.join('vendor', { bio: 'Rude', service: { tags: ['rude'] } });
  const base64 = await drawAvatar(vendor.name);
  await vendor.call('setAvatar', { base64 });
  await vendor.call('uploadPhoto', { photoId: 'p1', albumId: null, base64 });

  const photoReport = await report(owner, { kind: 'photo', id: 'p1' });
  await operate('remove', photoReport);
  await operate('remove', await report(owner, { kind: 'person', id: vendor.id }));
  expect(await market.list('photos')).toEqual([]);
  expect(await market.list('pictures')).toEqual([]);
  expect(await market.get('profiles', vendor.id)).toMatchObject({
    displayName: 'Bunting member',
    bio: '',
    avatarUrl: null,
  });
  expect(await market.get('providerProfiles', vendor.id)).toMatchObject({ tags: [] });

  const folder = await mkdtemp(path.join(tmpdir(), 'bunting-'));
  await operate('picture', photoReport, path.join(folder, 'kept.jpg'));
  const saved = await readFile(path.join(folder, 'kept.jpg'));
  await rm(folder, { recursive: true });
  expect(saved.equals((await market.get('reports', photoReport)).jpeg)).toBe(true);
});

test('a reported message and event are removed wherever they show', async () => {
  const facts = { title: 'Rude party', description: 'Rude', visibility: 'public' };
  const { organizer, provider, event, bid } = await market.booking('confirmed', { event: facts });
  const seeker = await market.join('seeker');
  await seeker.call('setInterest', { eventId: event.id, interested: true });
  await organizer.call('sendMessage', { bidId: bid.id, messageId: 'm1', text: 'Rude words' });

  await operate('remove', await report(provider, { kind: 'message', id: 'm1', bidId: bid.id }));
  expect(await market.list(`engagements/${bid.id}/messages`)).toMatchObject([{ text: REMOVED }]);

  await operate('remove', await report(seeker, { kind: 'event', id: event.id }));
  expect(await market.get('events', event.id)).toMatchObject({
    title: REMOVED,
    status: 'cancelled',
    cancellation: { reason: 'content_removed' },
  });
  expect(await market.list('payments')).toMatchObject([{ status: 'refunded' }]);
  for (const name of ['listings', 'interests', 'matches', 'bids', 'engagements', 'threads'])
    expect(JSON.stringify({ [name]: await market.list(name) })).not.toContain('Rude');
});

test('a suspension hides an account and ends its work; restoring brings its requests back', async () => {
  const { organizer, provider, engagementId } = await market.booking('confirmed');
  const service = await market.get('providerProfiles', provider.id);
  await operate('suspend', provider.email.toUpperCase());
  const later = await market.publish(organizer);

  expect(await market.get('engagements', engagementId)).toMatchObject({
    cancellation: { by: 'system', reason: 'account_closed' },
    refundedAmount: 200_00,
  });
  expect(await market.get('profiles', provider.id)).toBeUndefined();
  expect(await market.list('matches', { eventId: later.id })).toEqual([]);
  expect(await outcomeOf(market.bid(provider, later.needId))).toBe('account_suspended');

  await operate('restore', provider.id);
  expect(await market.get('providerProfiles', provider.id)).toEqual(service);
  expect(await market.get('profiles', provider.id)).toMatchObject({ displayName: provider.name });
  expect(await outcomeOf(market.bid(provider, later.needId))).toBe('allowed');
});

test('a suspended account can still be deleted, and then not restored', async () => {
  const vendor = await market.join('vendor');
  await operate('suspend', vendor.id);
  await vendor.call('deleteAccount', {});
  expect(await market.list('suspendedServices')).toEqual([]);
  expect(await outcomeOf(operate('restore', vendor.id))).toBe('account_closed');
});

test.each([
  ['refund', { status: 'cancelled', refundedAmount: 200_00 }],
  ['keep', { status: 'delivered', refundedAmount: 0 }],
])('an open problem is listed, and "%s" settles it once', async (decision, outcome) => {
  const { organizer, provider, engagementId } = await market.booking('delivered');
  await market.booking('accepted', { organizer, provider });
  await organizer.call('reportProblem', { engagementId, text: 'The food never came.' });
  const listed = await operate('problems');
  expect(listed.match(/^Engagement \w+/gm)).toEqual([`Engagement ${engagementId}`]);
  expect(listed).toContain('the organizer says "The food never came."');
  expect(listed).toContain('200.00 USD of 1000.00 USD');

  await operate(decision, engagementId);
  expect(await market.get('engagements', engagementId)).toMatchObject(outcome);
  expect(await operate('problems')).toBe('No open problems.');
  expect(await outcomeOf(operate('refund', engagementId))).toBe('wrong_step');
});
