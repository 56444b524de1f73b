import type { OperatorSettings } from '../config/operator';
import type { ScreenTable } from '../navigation/params';
import type { Connection } from './api/connection';
import type { Device } from './Device';
import type { PaymentSheet } from './PaymentSheet';
import type { PushService } from './PushService';

/** Everything that an entry point hands to the app. */
export interface Services {
  connection: Connection;
  device: Device;
  operator: OperatorSettings;
  screens: ScreenTable;
  /** Without one, paying is refused. */
  PaymentSheet?: PaymentSheet;
  /** Without one, notifications appear only in the app. */
  push?: PushService;
}
