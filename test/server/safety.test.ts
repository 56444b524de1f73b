import { newId } from '../../dev/actors';
import { drawAvatar } from '../../dev/seed/pictures';
import { market, outcomeOf } from '../support/serverTest';

const report = (reporter, target) => reporter.call('report', { target, reason: 'spam', note: '' });

async function setBlocked(blocker, { id: userId }, blocked = true) {
  await blocker.call('setBlocked', { userId, blocked });
  await market.settle();
}

describe('a report', () => {
  test('keeps a profile as it stood, once however often it is sent', async () => {
    const seeker = await market.join('seeker');
    const vendor = await market.join('vendor', { name: 'Cheap Eats', bio: 'Pay me by wire' });
    await report(seeker, { kind: 'person', id: vendor.id });
    await report(seeker, { kind: 'person', id: vendor.id });
    await vendor.call('saveProfile', { ...vendor.profile, bio: '' });
    expect(await market.list('reports')).toMatchObject([
      { reporterId: seeker.id, authorId: vendor.id, text: 'Cheap Eats\nPay me by wire' },
    ]);
    expect(await market.list('notifications')).toEqual([]);
  });

  test('keeps a photo that its owner then deletes', async () => {
    const [owner, vendor] = [await market.join('owner'), await market.join('vendor')];
    const photo = { kind: 'photo', id: newId() };
    const base64 = await drawAvatar(vendor.name);
    await vendor.call('uploadPhoto', { photoId: photo.id, albumId: null, base64 });
    const pictures = (await market.list('pictures')).map(({ jpeg }) => jpeg.toString('base64'));
    await report(owner, photo);
    await vendor.call('deletePhoto', { photoId: photo.id });
    await market.settle();
    expect(pictures).toContain((await market.list('reports'))[0].jpeg.toString('base64'));
    expect(await outcomeOf(report(owner, photo))).toBe('not_found');
  });

  test('is taken only from someone else who can see the thing', async () => {
    const { organizer, provider, event, bid } = await market.booking();
    const listed = await market.publish(organizer, { visibility: 'public' });
    const stranger = await market.join('performer');
    await organizer.call('sendMessage', { bidId: bid.id, messageId: 'm1', text: 'Rude words' });
    const message = { kind: 'message', id: 'm1', bidId: bid.id };

    for (const [reporter, target, outcome] of [
      [stranger, { kind: 'event', id: event.id }, 'not_found'],
      [stranger, message, 'not_found'],
      [stranger, { kind: 'person', id: 'nobody' }, 'not_found'],
      [organizer, message, 'not_yourself'],
      [stranger, { kind: 'event', id: listed.id }, 'allowed'],
      [provider, { kind: 'event', id: event.id }, 'allowed'],
      [provider, message, 'allowed'],
    ])
      expect([target, await outcomeOf(report(reporter, target))]).toEqual([target, outcome]);
    expect(await market.list('reports', { authorId: organizer.id })).toHaveLength(3);
  });
});

describe('a block', () => {
  test.each([
    ['organizer', 'provider', 'declined'],
    ['provider', 'organizer', 'withdrawn'],
  ])('by the %s ends matches, bids and messages, but no booking', async (by, of, status) => {
    const booking = await market.booking('confirmed');
    const { organizer, provider, engagementId } = booking;
    const [bidOn, unanswered] = [await market.publish(organizer), await market.publish(organizer)];
    const bid = await market.bid(provider, bidOn.needId);
    await setBlocked(booking[by], booking[of]);

    expect(await market.get('bids', bid.id)).toMatchObject({ status });
    expect(await market.get('needs', bidOn.needId)).toMatchObject({ bidCount: 0 });
    expect(await market.list('matches', { eventId: bidOn.id })).toMatchObject([
      { dismissed: true },
    ]);
    expect(await outcomeOf(market.bid(provider, bidOn.needId))).toBe('blocked');
    for (const { id } of [unanswered, await market.publish(organizer)])
      expect(await market.list('matches', { eventId: id })).toEqual([]);
    for (const sender of [organizer, provider]) {
      const message = { bidId: engagementId, messageId: newId(), text: 'Hello?' };
      expect(await outcomeOf(sender.call('sendMessage', message))).toBe('blocked');
    }
    expect(await market.get('engagements', engagementId)).toMatchObject({ status: 'confirmed' });
  });

  test('holds until everyone who placed one has lifted it', async () => {
    const [organizer, provider] = [await market.join('owner'), await market.join('vendor')];
    await market.publish(organizer);
    await setBlocked(organizer, provider);
    await setBlocked(provider, organizer);
    await setBlocked(provider, organizer, false);
    expect(await market.list('matches')).toHaveLength(0);
    await setBlocked(organizer, provider, false);
    expect(await market.list('matches')).toHaveLength(1);
  });

  test('needs another, existing person, and a repeat changes nothing', async () => {
    const [seeker, owner] = [await market.join('seeker'), await market.join('owner')];
    expect(await outcomeOf(setBlocked(seeker, seeker))).toBe('not_yourself');
    expect(await outcomeOf(setBlocked(seeker, { id: 'nobody' }))).toBe('not_found');
    await setBlocked(seeker, owner);
    const [block] = await market.list('blocks');
    await setBlocked(seeker, owner);
    expect(await market.list('blocks')).toEqual([block]);
    expect((await market.get('users', seeker.id)).blockedIds).toEqual([owner.id]);
    await setBlocked(seeker, owner, false);
    expect((await market.get('users', seeker.id)).blockedIds).toEqual([]);
  });
});
