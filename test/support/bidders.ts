/** A provider with a track record. It is written directly, since earning one takes a booking per review. */
export async function reputedProvider(
  market,
  role,
  name,
  { stars = 0, reviews = 0, ...options } = {},
) {
  const provider = await market.join(role, { name, service: { minPrice: 0 }, ...options });
  await market.db.doc('users', provider.id).update({
    ratingSum: Math.round(stars * reviews),
    ratingCount: reviews,
    completedCount: reviews,
  });
  return provider;
}

/** Revises a bid as its provider would, and returns it as it is then stored. */
export async function revise(market, provider, bid, changes) {
  const { id, eventRevision, price, currency, availableFrom, availableTo, terms } = bid;
  const offer = { price, currency, availableFrom, availableTo, terms, ...changes };
  await provider.call('reviseBid', { bidId: id, eventRevision, ...offer });
  return market.get('bids', id);
}
