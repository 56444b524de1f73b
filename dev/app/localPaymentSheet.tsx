import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { useState } from 'react';
import type { PaymentFailure } from '../../domain/model/payments';
import type { ChargeOutcome } from '../../functions/src/services/PaymentGateway';
import { ActionButton } from '../../src/components/ActionButton';
import { ChipGroup } from '../../src/components/Chips';
import { Figure } from '../../src/components/Fact';
import { Notice } from '../../src/components/Notice';
import { Sheet } from '../../src/components/Sheet';
import { useAction } from '../../src/hooks/useAction';
import { useFormat } from '../../src/hooks/useFormat';
import { addressOf, connection } from '../../src/services/api/connection';
import { inTime } from '../../src/services/api/failures';
import type { PaymentSheetProps } from '../../src/services/PaymentSheet';

const failing = (failure: PaymentFailure) => ({ outcome: { status: 'failed', failure } }) as const;

const TEST_CARDS = {
  Succeeds: { outcome: { status: 'succeeded' } },
  'Slow bank (20 s)': { outcome: { status: 'succeeded' }, bankTakes: 20_000 },
  Declined: failing('card_declined'),
  'No funds': failing('insufficient_funds'),
  Expired: failing('expired_card'),
  'Processing error': failing('processing_error'),
} satisfies Record<string, { outcome: ChargeOutcome; bankTakes?: number }>;
type TestCard = keyof typeof TEST_CARDS;

const CHOICES = (Object.keys(TEST_CARDS) as TestCard[]).map(value => ({ value, label: value }));

/** Stands where a payment provider's sheet would. The chosen test card decides the charge. */
export function LocalPaymentSheet({ intent, onClose }: PaymentSheetProps) {
  const format = useFormat();
  const [card, setCard] = useState<TestCard>('Succeeds');
  const pay = useAction(async () => {
    const offerCard = httpsCallableFromURL(
      getFunctions(connection().auth.app),
      addressOf('localCard'),
    );
    await inTime(offerCard({ clientSecret: intent.clientSecret, ...TEST_CARDS[card] }));
    onClose();
  });

  return (
    <Sheet
      title="Test payment"
      onClose={() => pay.busy || onClose()}
      footer={<ActionButton action={pay} label="Pay with test card" icon="credit-card-outline" />}
    >
      <Figure strong label="Amount" value={format.money(intent.amount, intent.currency)} />
      <Notice text="No real money moves. Choose how the card should answer." />
      <ChipGroup label="Test card" choices={CHOICES} value={card} onChange={setCard} />
    </Sheet>
  );
}
