import type { Database } from '../../functions/src/core/database';
import type {
  ChargeOutcome,
  ChargeRequest,
  PaymentGateway,
} from '../../functions/src/services/PaymentGateway';

export interface LocalCharge extends ChargeRequest {
  outcome: ChargeOutcome;
  refunded: boolean;
}

/** A payment service that moves no money. Its books are in Firestore, which every function process shares. */
export class LocalGateway implements PaymentGateway {
  readonly charges;

  constructor(private readonly db: Database) {
    this.charges = db.at<LocalCharge>('localCharges');
  }

  async createIntent(request: ChargeRequest) {
    const ref = this.charges.doc(`charge_${request.idempotencyKey}`);
    await this.db.firestore.runTransaction(async transaction => {
      if ((await transaction.get(ref)).exists) return;
      transaction.create(ref, { ...request, outcome: { status: 'pending' }, refunded: false });
    });
    return { providerRef: ref.id, clientSecret: ref.id };
  }

  /** What the payment sheet does: the first card offered decides the charge. */
  async offerCard(clientSecret: string, outcome: ChargeOutcome) {
    const ref = this.charges.doc(clientSecret);
    await this.db.firestore.runTransaction(async transaction => {
      const charge = (await transaction.get(ref)).data();
      if (charge?.outcome.status === 'pending') transaction.update(ref, { outcome });
    });
  }

  async confirm(providerRef: string) {
    const charge = (await this.charges.doc(providerRef).get()).data();
    if (!charge) throw new Error(`No charge ${providerRef}`);
    return charge.outcome;
  }

  async refund(providerRef: string) {
    const { status } = await this.confirm(providerRef);
    if (status !== 'succeeded') throw new Error(`Charge ${providerRef} took no money`);
    await this.charges.doc(providerRef).update({ refunded: true });
  }
}
