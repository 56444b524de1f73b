import { LocalGateway } from '../../dev/functions/localGateway';

export const SUCCEEDS = { status: 'succeeded' };
export const DECLINED = { status: 'failed', failure: 'card_declined' };

/** Offers a card for an intent, as the sheet does, and tells the server nothing. */
export const swipe = (market, { clientSecret }, outcome = SUCCEEDS) =>
  new LocalGateway(market.db).offerCard(clientSecret, outcome);

/** The amounts that the local gateway has charged and refunded on an engagement. */
export async function gatewayBooks(market, engagementId) {
  const charges = await market.list('localCharges', {
    engagementId,
    'outcome.status': 'succeeded',
  });
  const amounts = some => some.map(({ amount }) => amount);
  return {
    charged: amounts(charges),
    refunded: amounts(charges.filter(({ refunded }) => refunded)),
  };
}

export const callOff = (actor, engagementId, note = '') =>
  actor.call('cancelEngagement', { engagementId, reason: 'other', note });

/** Titles that must come out as they went in, wherever they are written. */
export const AWKWARD_TITLES = [
  '=1+1',
  '<b>Gala</b>',
  '{{count}} {{amount}} $t(common.appName) $&',
  'Dinner; then "dancing",\n=2+2 \\ 派对 🎉',
];
