import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { useState } from 'react';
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

const TEST_CARDS = {
  Succeeds: { status: 'succeeded' },
  Declined: { status: 'failed', failure: 'card_declined' },
  'No funds': { status: 'failed', failure: 'insufficient_funds' },
  Expired: { status: 'failed', failure: 'expired_card' },
  'Processing error': { status: 'failed', failure: 'processing_error' },
} satisfies Record<string, ChargeOutcome>;
type TestCard = keyof typeof TEST_CARDS;

const CHOICES = (Object.keys(TEST_CARDS) as TestCard[]).map(value => ({ value, label: value }));

/** Stands where a payment provider's sheet would. The chosen test card decides the charge. */
export function LocalPaymentSheet({ intent, onClose }: PaymentSheetProps) {
  const format = useFormat();
  const [card, setCard] = useState<TestCard>('Succeeds');
  const pay = useAction(async () => {
    const offerCard = httpsCallableFromURL(getFunctions(connection().auth.app), addressOf('localCard'));
    await inTime(offerCard({ clientSecret: intent.clientSecret, outcome: TEST_CARDS[card] }));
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
