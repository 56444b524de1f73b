import { onCall, onRequest } from 'firebase-functions/https';
import * as v from 'valibot';
import { id } from '../../domain/fields';
import type { Backend } from '../../functions/src/core/backend';
import { LocalGateway } from './localGateway';
import { payoutPage } from './payoutPage';

/** The side of the local payment service that people see: its sheet's endpoint and its payout page. */
export function gatewayFunctions({ db }: Backend) {
  const gateway = new LocalGateway(db);
  return {
    localCard: onCall(({ data }) =>
      gateway.offerCard(data.clientSecret, data.outcome, data.bankTakes),
    ),

    localPayouts: onRequest(async ({ query: { payee }, body }, response) => {
      if (!v.is(id, payee)) return void response.sendStatus(404);
      if (body?.step === 'linkBank') await gateway.linkBank(payee);
      if (body?.step === 'payOut') await gateway.payOut(payee);
      response.send(payoutPage(await gateway.payoutAccount(payee)));
    }),
  };
}
