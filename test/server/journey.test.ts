import { market, outcomeOf } from '../support/serverTest';

test('an event goes from publishing to a paid deposit', async () => {
  const organizer = await market.join('owner');
  const [near, rival] = [await market.join('vendor'), await market.join('vendor')];
  const far = await market.join('vendor', { city: market.townAway(30) });

  const event = await market.publish(organizer);
  expect(await market.get('needs', event.needId)).toMatchObject({ reach: 2 });
  expect(await outcomeOf(market.bid(far, event.needId))).toBe('not_matched');

  const losing = await market.bid(rival, event.needId);
  const engagement = await market.accept(organizer, await market.bid(near, event.needId));
  expect(engagement).toMatchObject({ depositAmount: 200_00, waitingOn: [organizer.id] });
  expect(await market.get('bids', losing.id)).toMatchObject({ status: 'declined' });
  expect(await market.get('needs', event.needId)).toMatchObject({ status: 'filled', bidCount: 0 });

  await organizer.pay(engagement.id);
  expect(await market.get('events', event.id)).toMatchObject({ status: 'confirmed' });
});
