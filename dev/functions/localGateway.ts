import type { Payout, PayoutAccount } from '../../domain/model/payments';
import { totalsOf, type Money } from '../../domain/money';
import type { Database } from '../../functions/src/core/database';
import type {
  ChargeOutcome,
  ChargeRequest,
  PaymentGateway,
} from '../../functions/src/services/PaymentGateway';
import { functionsUrlOf, portsFrom } from '../stack/ports';

export interface LocalCharge extends ChargeRequest {
  outcome: ChargeOutcome;
  refunded: boolean;
  /** Until this instant the outcome is reported as pending. */
  knownFrom?: number;
}

const NO_ACCOUNT: PayoutAccount = { status: 'not_set_up', payouts: [] };

const isFinal = (outcome: ChargeOutcome) =>
  outcome.status === 'failed' ? outcome.failure === 'abandoned' : outcome.status === 'succeeded';

/** The functions' address, worked out from that of the Firestore emulator in the same stack. */
function localFunctionsUrl(): string {
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  return functionsUrlOf(hostname, portsFrom(Number(port) - portsFrom(0).firestore));
}

/** A payment service that moves no money. Its books are in Firestore, which every function process shares. */
export class LocalGateway implements PaymentGateway {
  readonly charges;
  private readonly accounts;

  constructor(private readonly db: Database) {
    this.charges = db.at<LocalCharge>('localCharges');
    this.accounts = db.at<PayoutAccount>('localPayoutAccounts');
  }

  async createIntent(request: ChargeRequest) {
    const ref = this.charges.doc(`charge_${request.idempotencyKey}`);
    try {
      await ref.create({ ...request, outcome: { status: 'unpaid' }, refunded: false });
    } catch (error) {
      if (!(await ref.get()).exists) throw error;
    }
    return { providerRef: ref.id, clientSecret: ref.id };
  }

  async confirm(providerRef: string): Promise<ChargeOutcome> {
    const charge = (await this.charges.doc(providerRef).get()).data();
    if (!charge) throw new Error(`No charge ${providerRef}`);
    return Date.now() < (charge.knownFrom ?? 0) ? { status: 'pending' } : charge.outcome;
  }

  cancelIntent(providerRef: string) {
    return this.decide(providerRef, before =>
      before.status === 'pending' ? before : { status: 'failed', failure: 'abandoned' },
    );
  }

  async refund(providerRef: string) {
    const { status } = await this.confirm(providerRef);
    if (status !== 'succeeded') throw new Error(`Charge ${providerRef} took no money`);
    await this.charges.doc(providerRef).update({ refunded: true });
  }

  async payoutSetupUrl(payeeId: string) {
    return `${localFunctionsUrl()}/localPayouts?payee=${payeeId}`;
  }

  async payoutAccount(payeeId: string) {
    return (await this.accounts.doc(payeeId).get()).data() ?? NO_ACCOUNT;
  }

  /** What the payment sheet does. As with real services, a declined charge takes another card. */
  offerCard(clientSecret: string, outcome: ChargeOutcome, bankTakes = 0) {
    return this.decide(clientSecret, () => outcome, bankTakes);
  }

  /** What the payout page's first button does. */
  async linkBank(payeeId: string) {
    await this.accounts
      .doc(payeeId)
      .set({ ...(await this.payoutAccount(payeeId)), status: 'ready' });
  }

  /** What a real service does on its own schedule: sends a ready account all that it holds for it. */
  payOut(payeeId: string) {
    const ref = this.accounts.doc(payeeId);
    return this.db.firestore.runTransaction(async transaction => {
      const account = (await transaction.get(ref)).data();
      if (account?.status !== 'ready') return;
      const charges = await transaction.get(this.charges.where('payeeId', '==', payeeId));
      const sent = heldOf(
        charges.docs.map(charge => charge.data()),
        account.payouts,
      ).map((money): Payout => ({
        ...money,
        id: ref.parent.doc().id,
        status: 'arrived',
        sentAt: Date.now(),
      }));
      transaction.update(ref, { payouts: [...sent, ...account.payouts] });
    });
  }

  private decide(chargeId: string, next: (before: ChargeOutcome) => ChargeOutcome, delay = 0) {
    const ref = this.charges.doc(chargeId);
    return this.db.firestore.runTransaction(async transaction => {
      const before = (await transaction.get(ref)).data()?.outcome;
      if (before && !isFinal(before))
        transaction.update(ref, { outcome: next(before), knownFrom: Date.now() + delay });
    });
  }
}

function heldOf(charges: LocalCharge[], payouts: Payout[]): Money[] {
  const taken = charges.filter(
    ({ outcome, refunded }) => outcome.status === 'succeeded' && !refunded,
  );
  const sent = payouts.map(({ amount, currency }) => ({ amount: -amount, currency }));
  return totalsOf([...taken, ...sent]).filter(({ amount }) => amount > 0);
}
