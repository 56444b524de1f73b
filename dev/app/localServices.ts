import type { Services } from '../../src/services/Services';
import { LocalPaymentSheet } from './localPaymentSheet';
import { localPush } from './localPush';

/** What both dev entry points hand to the app. */
export function localServices(
  { connection, device, screens }: Pick<Services, 'connection' | 'device' | 'screens'>,
  isDenied: Parameters<typeof localPush>[1] = () => false,
): Services {
  return {
    connection,
    device,
    screens,
    PaymentSheet: LocalPaymentSheet,
    push: localPush(connection, isDenied),
    operator: {
      termsUrl: 'https://bunting.example/terms',
      privacyUrl: 'https://bunting.example/privacy',
      supportEmail: 'support@bunting.example',
    },
  };
}
