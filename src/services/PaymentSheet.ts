import type { ComponentType } from 'react';
import type { PaymentIntent } from '../../domain/actions/payments';

export interface PaymentSheetProps {
  intent: PaymentIntent;
  /** Called however the sheet ends. The server then asks the gateway what happened. */
  onClose(): void;
}

/** The payment provider's sheet, shown while it is mounted. It alone sees card details. */
export type PaymentSheet = ComponentType<PaymentSheetProps>;
