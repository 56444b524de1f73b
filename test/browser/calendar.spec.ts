import { monthAfter } from '../../domain/days';
import { venueDay, venueTimeToInstant } from '../../domain/time';
import { expect, test } from '../support/browserTest';

test('the calendar shows bookings, blocks days, sets capacity and pauses; clashing requests are marked', async ({
  market,
  phoneOf,
}) => {
  const { timeZone } = market.town;
  const nextMonth = monthAfter(venueDay(Date.now(), timeZone).slice(0, 7));
  const gig = (title, when) => ({
    title,
    startAt: venueTimeToInstant(`${nextMonth}-${when}`, timeZone).epochMs,
    needs: [{ category: 'performance', note: 'Two sets of live jazz.', budgetCap: 1200_00 }],
  });
  const provider = await market.join('performer', { name: 'The Blue Notes' });
  const { organizer } = await market.booking('accepted', {
    provider,
    event: gig('Harbour gala', '12T17:00'),
  });
  await market.publish(organizer, gig('Gallery opening', '21T16:00'));
  await market.publish(organizer, gig("Sam's 40th", '12T15:00'));
  const phone = await phoneOf(provider);
  const day = date => phone.role('checkbox', new RegExp(` ${date}, \\d{4}`));
  const openCalendar = () => phone.tab('Profile').then(() => phone.tap(/^Calendar/));
  const goHome = () => phone.back().then(() => phone.tab('Home'));
  await expect(phone.card("Sam's 40th")).toContainText('Clashes with a booking');

  await openCalendar();
  await phone.tap('Next month');
  await day(20).click();
  await phone.role('checkbox', 'Several days').click();
  await day(23).click();
  await phone.tap('Block 4 days');
  await expect(day(22)).toHaveAccessibleName(/Blocked$/);
  await day(23).click();
  await phone.tap('Unblock this day');
  await expect(day(23)).not.toHaveAccessibleName(/Blocked$/);
  await expect(day(12)).toHaveAccessibleName(/Booked$/);
  await day(12).click();
  await expect(phone.button(/^Harbour gala/)).toBeVisible();
  await phone.inspect('calendar');

  await phone.tap(/^Events I can work at once/);
  await phone.fill({ 'Number of events': '2' });
  await phone.tap('Save');
  await phone.sees('Up to 2');
  await phone.role('switch', 'Pause new requests').click();
  await goHome();
  await phone.sees('New requests are paused');
  await expect(phone.card("Sam's 40th")).not.toContainText('Clashes');
  await expect(phone.card('Gallery opening')).toContainText("On a day you've blocked");
  await phone.inspect('requests-paused');

  const missed = await market.publish(organizer, gig('Rooftop social', '27T18:00'));
  expect(await market.list('matches', { eventId: missed.id })).toEqual([]);
  await phone.tap('Resume requests');
  await expect(phone.card('Rooftop social')).toBeVisible();
});
