import { onCall } from 'firebase-functions/https';
import type { Backend } from '../../functions/src/core/backend';
import { LocalGateway } from './localGateway';

/** The side of the local payment service that its sheet talks to. */
export function gatewayFunctions({ db }: Backend) {
  const gateway = new LocalGateway(db);
  return { localCard: onCall(({ data }) => gateway.offerCard(data.clientSecret, data.outcome)) };
}
