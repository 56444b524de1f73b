import { useEffect, useEffectEvent, useState } from 'react';
import type { PaymentIntent } from '../../../domain/actions/payments';
import type { Engagement } from '../../../domain/model/engagements';
import type { PaymentKind, PaymentStanding } from '../../../domain/model/payments';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { confirmPayment, createIntent, paymentById } from '../../services/api/payments';

/** One payment's way from Pay, through the gateway's sheet, to the server's word on how it ended. */
export function useCheckout(engagement: Engagement, kind: PaymentKind) {
  const [intent, setIntent] = useState<PaymentIntent | null>(null);
  /** Undefined until this screen tries to pay, and null while a try has no outcome yet. */
  const [heard, setHeard] = useState<PaymentStanding | null>();
  const latestId = engagement.paymentIds.at(-1);
  const latest = useLive(latestId ? paymentById(latestId) : null).data;

  const pay = useAction(async () => {
    setHeard(null);
    setIntent(await createIntent({ engagementId: engagement.id }));
  });

  const check = useAction(async (paymentId: string) => {
    setHeard({ id: paymentId, status: 'pending', inFlight: true, failure: null });
    setHeard(await confirmPayment({ paymentId }));
  });

  // The app may have died between paying and confirming.
  const interruptedId =
    heard === undefined && latest?.inFlight && latest.kind === kind ? latest.id : null;
  const resume = useEffectEvent(check.run);
  useEffect(() => {
    if (interruptedId) void resume(interruptedId);
  }, [interruptedId]);

  const reconciled = heard?.inFlight && latest?.id === heard.id && latest.status === 'failed';
  return {
    pay,
    check,
    standing: reconciled ? latest : (heard ?? null),
    sheet: intent && {
      intent,
      onClose() {
        setIntent(null);
        void check.run(intent.paymentId);
      },
    },
  };
}
