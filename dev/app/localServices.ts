import type { Connection } from '../../src/services/api/connection';
import type { Device } from '../../src/services/Device';
import type { Services } from '../../src/services/Services';
import { LocalPaymentSheet } from './localPaymentSheet';
import { localPush } from './localPush';

/** What both dev entry points hand to the app. */
export function localServices(
  connection: Connection,
  device: Device,
  isDenied: Parameters<typeof localPush>[1] = () => false,
): Services {
  return {
    connection,
    device,
    PaymentSheet: LocalPaymentSheet,
    push: localPush(connection, isDenied),
    operator: {
      termsUrl: 'https://bunting.example/terms',
      privacyUrl: 'https://bunting.example/privacy',
      supportEmail: 'support@bunting.example',
    },
  };
}
