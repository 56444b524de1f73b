import { newId } from '../actors';
import { CAST, type Login } from './cast';
import { OCCASIONS } from './occasions';
import type { Stage } from './stage';

export async function playStory(stage: Stage): Promise<void> {
  stage.daysAgo = 60;
  await Promise.all((Object.keys(CAST) as Login[]).map(login => stage.join(login)));
  await pastEvents(stage);
  await Promise.all(
    Object.values(stage.people).map(person => person.call('markAllRead', { upTo: Date.now() })),
  );
  stage.daysAgo = 0;
  await wedding(stage);
  await publicEvents(stage);
  await stage.plan('owner', 'saveDraft', OCCASIONS.housewarming);
}

/** Two finished events give the providers their ratings and earnings. */
async function pastEvents(stage: Stage) {
  const birthday = await stage.plan('owner', 'publishEvent', OCCASIONS.birthday);
  const opening = await stage.plan('planner', 'publishEvent', OCCASIONS.opening);
  const jobs = [
    [
      await stage.bid('performer', birthday, 1300, 'Two one-hour sets.'),
      5,
      'Dad danced until the last song.',
    ],
    [
      await stage.bid('caterer', birthday, 1650, 'Buffet with two servers.'),
      5,
      'People still talk about the brisket.',
    ],
    [
      await stage.bid('vendor', birthday, 480, 'Eight table arrangements.'),
      4,
      'Lovely flowers, a little late to set up.',
    ],
    [
      await stage.bid('dj', opening, 700, 'Five hours, own decks.'),
      4,
      'Read the room well all evening.',
    ],
    [
      await stage.bid('influencer', opening, 450, 'Two reels and a newsletter slot.'),
      5,
      'We had a line around the block.',
    ],
    [
      await stage.bid('lights', opening, 820, 'Delivery, set-up and a technician.'),
      5,
      'In early, out quietly, nothing to fix.',
    ],
  ] as const;
  for (const [offer] of jobs) await stage.book(offer);
  stage.daysAgo = 12;
  for (const [offer, stars, review] of jobs) await stage.finish(offer, stars, review);
}

async function wedding(stage: Stage) {
  const event = await stage.plan('owner', 'publishEvent', OCCASIONS.wedding);
  const dinner = await stage.bid(
    'caterer',
    event,
    4320,
    'Brisket, chicken and jackfruit with five sides. Four servers, plates and clean-up included.',
  );
  await stage.book(dinner);
  await stage.talk(dinner, 'Could we come for a tasting next week?', 'Of course. Tuesday at six?');
  await stage.accept(
    await stage.bid('lights', event, 1150, '300 feet of festoon lights and a 12 by 16 stage.'),
  );

  const terms = 'Three 50-minute sets, our own sound, and your first dance learned.';
  const band = await stage.bid('performer', event, 2200, terms);
  await stage.talk(
    band,
    'You were wonderful at my dad’s party. Do you know “At Last”?',
    'We do, and we would love to play it for you.',
  );
  await stage.people.performer.call('saveTemplate', {
    templateId: newId(),
    name: 'Full evening',
    pricing: 'flat',
    amount: 1400_00,
    currency: 'USD',
    terms,
  });
  await stage.bid(
    'dj',
    event,
    1100,
    'Five hours with lights, and I can MC in English and Spanish.',
  );
  await stage.bid('strings', event, 950, 'Ceremony and dinner, with two songs arranged for you.');
  await stage.bid(
    'vendor',
    event,
    1780,
    'A full arch and fifteen low arrangements. We collect the vases next day.',
  );
}

async function publicEvents(stage: Stage) {
  const market = await stage.plan('planner', 'publishEvent', OCCASIONS.market);
  await stage.book(await stage.bid('performer', market, 1500, 'A 90-minute headline set.'));
  await stage.bid('lights', market, 1950, 'Covered stage, line array and two technicians.');
  await stage.bid('influencer', market, 550, 'Three reels, and stories on the night.');
  await stage.people.seeker.call('setInterest', { eventId: market.eventId, interested: true });

  const salsa = await stage.plan('planner', 'publishEvent', OCCASIONS.salsa);
  await stage.book(await stage.bid('dj', salsa, 600, 'Music for the class and the social.'));
  await stage.plan('planner', 'publishEvent', OCCASIONS.gala);
}
