import { newId } from '../../dev/actors';
import { HOUR } from '../../domain/time';
import { revise } from '../support/bidders';
import { expect, test } from '../support/browserTest';

test('Needs your action gathers both sides of a planner across events, and follows each step', async ({
  market,
  phoneOf,
}) => {
  const [planner, caterer, client] = await Promise.all([
    market.join('planner', { name: 'Priya Nair' }),
    market.join('vendor', { name: 'Fig & Thyme' }),
    market.join('owner', { name: 'Olive Hart' }),
  ]);
  const phone = await phoneOf(planner);
  await phone.sees('Create your first event');
  await phone.lacks('Needs your action');

  const launch = await market.booking('accepted', {
    organizer: planner,
    provider: caterer,
    event: { title: 'Product launch' },
  });
  const gala = await market.publish(planner, { title: 'Winter gala' });
  const galaBid = await market.bid(caterer, gala.needId);
  const wedding = await market.publish(client, {
    title: 'Wedding',
    needs: ['planning', 'planning'],
  });
  const countered = await market.bid(planner, wedding.needIds[0]);
  await market.bid(planner, wedding.needIds[1]);
  await client.call('proposePrice', { bidId: countered.id, revision: 0, price: 850_00 });
  await client.call('editEvent', {
    eventId: wedding.id,
    plan: { ...wedding.plan, endAt: wedding.endAt + HOUR },
  });

  await phone.sees('Pay the $200.00 deposit');
  await phone.sees('Answer a counter-offer of $850.00');
  await phone.sees('The event changed: check your bid');
  await phone.inspect('needs-your-action');
  await phone.tap('Show more');
  await phone.sees('Review 1 offer');

  await planner.call('proposePrice', { bidId: galaBid.id, revision: 0, price: 900_00 });
  await revise(market, caterer, galaBid, { price: 900_00 });
  await phone.tap(/Your \$900.00 was agreed/);
  await expect(phone.card('Fig & Thyme')).toContainText('agreed to $900.00');
  await phone.back();
  await phone.lacks('was agreed');

  await planner.pay(launch.engagementId);
  await phone.lacks('Pay the $200.00 deposit');
  const catererPhone = await phoneOf(caterer);
  await catererPhone.tap(/Confirm your booking/);
  await catererPhone.tap('Confirm booking');
  await expect(catererPhone.button('Mark delivered')).toBeDisabled();
  await catererPhone.back();
  await catererPhone.lacks('Needs your action');

  const engagement = { engagementId: launch.engagementId };
  await market.start(launch.event);
  await catererPhone.sees('Mark your work delivered');
  await caterer.call('markDelivered', engagement);
  await phone.sees('Confirm the work is complete');
  await planner.call('confirmComplete', engagement);
  await phone.sees('Pay the $800.00 balance');
  await catererPhone.sees('Say how it went');
});

test('older payments precede more pending reviews than Home reads', async ({ market, phoneOf }) => {
  const { organizer, provider } = await market.booking('accepted');
  const { engagementId } = await market.booking('completed', { organizer, provider });
  const unpaid = await market.get('engagements', engagementId);
  // Copies are much faster to arrange than four more bookings.
  for (const id of Array.from({ length: 4 }, () => newId())) {
    await market.db.doc('engagements', id).set({
      ...unpaid,
      id,
      balancePaid: true,
      createdAt: unpaid.createdAt + 1,
      event: { ...unpaid.event, startAt: unpaid.event.startAt - HOUR },
    });
  }

  const phone = await phoneOf(organizer);

  await expect(phone.role('button', /Fig & Thyme · Garden party/)).toContainText([
    'Pay the $200.00 deposit',
    'Pay the $800.00 balance',
    'Say how it went',
  ]);
});

test('offline, Show more lists the cached tasks and is then disabled until the rest can load', async ({
  market,
  phoneOf,
}) => {
  const { organizer, engagementId } = await market.booking('accepted');
  const engagement = await market.get('engagements', engagementId);
  for (const id of Array.from({ length: 5 }, () => newId()))
    await market.db.doc('engagements', id).set({ ...engagement, id });
  const phone = await phoneOf(organizer);
  const depositTasks = phone.text('Pay the $200.00 deposit');
  await expect(depositTasks).toHaveCount(3);

  await phone.restartOffline();
  await phone.tap('Show more');
  await expect(depositTasks).toHaveCount(4);
  await expect(phone.button('Show more')).toBeDisabled();
  await phone.sees(/^You're offline$/);
  await phone.inspect('needs-your-action-offline');

  await phone.setOffline(false);
  await expect(depositTasks).toHaveCount(6);
  await phone.lacks('Show more');
});
