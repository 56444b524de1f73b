import { blockId } from '../../domain/model/people';
import { revise } from '../support/bidders';
import { market, outcomeOf } from '../support/serverTest';

let organizer, provider, bid;

beforeEach(async () => {
  [organizer, provider] = [await market.join('owner'), await market.join('vendor')];
  bid = await market.bid(provider, (await market.publish(organizer)).needId);
});

const stored = () => market.get('bids', bid.id);
const told = type => market.list('notifications', { userId: provider.id, type });
const decline = (by = organizer) => by.call('declineBid', { bidId: bid.id });
const propose = (price, by = organizer) =>
  by.call('proposePrice', { bidId: bid.id, revision: 0, price });
const see = (revision, by = organizer) =>
  by.call('markBidsSeen', { bids: [{ bidId: bid.id, revision }] });

test('declining ends the bid and its counter-offer, leaves the need open and tells the provider once', async () => {
  await propose(900_00);
  await decline();
  await decline();
  expect(await stored()).toMatchObject({ status: 'declined', counterPrice: null });
  expect(await market.get('needs', bid.needId)).toMatchObject({ status: 'open', bidCount: 0 });
  expect(await market.list('matches')).toMatchObject([{ bidStatus: 'declined' }]);
  expect(await told('bid_declined')).toHaveLength(1);
  expect(await outcomeOf(propose(800_00))).toBe('bid_not_pending');
});

test('a booked offer cannot be declined or countered', async () => {
  await market.accept(organizer, bid);
  expect(await outcomeOf(decline())).toBe('need_closed');
  expect(await outcomeOf(propose(900_00))).toBe('need_closed');
});

test('a proposal is recorded and sent once, and accepting still pays the price of the provider', async () => {
  await propose(900_00);
  await propose(900_00);
  expect(await stored()).toMatchObject({
    price: 1000_00,
    counterPrice: 900_00,
    history: [{ kind: 'bid' }, { by: 'organizer', kind: 'proposed', price: 900_00 }],
  });
  expect(await told('counter_offer')).toMatchObject([
    { money: { amount: 900_00, currency: 'USD' } },
  ]);
  expect(await market.accept(organizer, bid)).toMatchObject({ price: 1000_00 });
  expect(await stored()).toMatchObject({ counterPrice: null });
});

test('a proposal that the provider takes can be accepted', async () => {
  await propose(900_00);
  const agreed = await revise(market, provider, bid, { price: 900_00 });
  expect(await market.accept(organizer, agreed)).toMatchObject({
    price: 900_00,
    depositAmount: 180_00,
  });
});

test('a proposal is refused at the asking price, across a block, and on terms that have changed', async () => {
  expect(await outcomeOf(propose(1000_00))).toBe('same_price');
  expect(await outcomeOf(propose(2))).toBe('price_too_small');
  const block = market.db.doc('blocks', blockId(provider.id, organizer.id));
  await block.set({});
  expect(await outcomeOf(propose(900_00))).toBe('blocked');
  await block.delete();
  await revise(market, provider, bid, { currency: 'EUR' });
  expect(await outcomeOf(propose(900_00))).toBe('bid_revised');
  expect(await told('counter_offer')).toEqual([]);
});

test('only the revision that the organizer looked at counts as seen', async () => {
  await revise(market, provider, bid, { price: 950_00 });
  await see(0);
  expect(await stored()).toMatchObject({ seenByOrganizer: false });
  await see(1);
  expect(await stored()).toMatchObject({ seenByOrganizer: true });
});

test('another organizer finds no such bid', async () => {
  const stranger = await market.join('owner');
  expect(await outcomeOf(decline(stranger))).toBe('not_found');
  expect(await outcomeOf(propose(900_00, stranger))).toBe('not_found');
  expect(await outcomeOf(see(0, stranger))).toBe('not_found');
  expect(await stored()).toEqual(bid);
});
