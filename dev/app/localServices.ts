import type { Connection } from '../../src/services/api/connection';
import type { Device } from '../../src/services/Device';
import type { Services } from '../../src/services/Services';

/** What both dev entry points hand to the app. */
export function localServices(connection: Connection, device: Device): Services {
  return {
    connection,
    device,
    operator: {
      termsUrl: 'https://bunting.example/terms',
      privacyUrl: 'https://bunting.example/privacy',
      supportEmail: 'support@bunting.example',
    },
  };
}
