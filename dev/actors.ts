import { randomBytes } from 'node:crypto';
import { endpointOf, type ActionName, type InputOf, type ResultOf } from '../domain/actions';
import type { Backend } from '../functions/src/core/backend';
import { runAction } from '../functions/src/core/runAction';
import type { ChargeOutcome } from '../functions/src/services/PaymentGateway';
import { LocalGateway } from './functions/localGateway';
import { PASSWORD } from './logins';

export const newId = () => randomBytes(10).toString('hex');

/** Someone who calls the real actions from a script, with no screens and no HTTP between. */
export class Actor {
  constructor(
    readonly backend: Backend,
    readonly id: string,
    readonly email: string,
  ) {}

  /** Makes a sign-in that the app accepts, and its account. */
  static async signUp(backend: Backend, email: string, account: InputOf<'signUp'>): Promise<Actor> {
    const { uid } = await backend.auth.createUser({ email, password: PASSWORD });
    const actor = new Actor(backend, uid, email);
    await actor.call('signUp', account);
    return actor;
  }

  call<Name extends ActionName>(action: Name, input: InputOf<Name>, requestId = newId()) {
    const identity = { uid: this.id, email: this.email, signedInAt: this.backend.clock() };
    return runAction(this.backend, endpointOf(action), identity, {
      action,
      input,
      requestId,
    }) as Promise<ResultOf<Name>>;
  }

  /** Pays what is due on an engagement, as the app and the local sheet would. */
  async pay(engagementId: string, outcome: ChargeOutcome = { status: 'succeeded' }) {
    const { paymentId, clientSecret } = await this.call('createIntent', { engagementId });
    await new LocalGateway(this.backend.db).offerCard(clientSecret, outcome);
    return { paymentId, ...(await this.call('confirmPayment', { paymentId })) };
  }
}
