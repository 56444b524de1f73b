import type { Auth } from 'firebase-admin/auth';
import { Refused } from '../../../domain/refusals';
import type { MailService } from '../services/MailService';
import type { PaymentGateway } from '../services/PaymentGateway';
import type { SmsService } from '../services/SmsService';
import type { Database } from './database';

export interface Adapters {
  payments?: PaymentGateway;
  mail?: MailService;
  sms?: SmsService;
}

/** Everything outside itself that the server uses. An entry point hands it in. */
export interface Backend {
  db: Database;
  auth: Auth;
  clock: () => number;
  adapters: Adapters;
  /** Where the files that are built for the server lie, such as the place index. */
  dataFolder: string;
}

/** An adapter, or a refusal when the operator has supplied none. */
export function adapterOf<Name extends keyof Adapters>(backend: Backend, name: Name) {
  const adapter = backend.adapters[name];
  if (!adapter) throw new Refused(`${name}_unavailable`);
  return adapter;
}
