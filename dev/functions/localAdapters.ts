import type { Adapters } from '../../functions/src/core/backend';
import type { Database } from '../../functions/src/core/database';
import type { Mail } from '../../functions/src/services/MailService';
import type { Sms } from '../../functions/src/services/SmsService';
import { LocalGateway } from './localGateway';

export type Sent<Item> = Item & { sentAt: number };

export const mailOutbox = (db: Database) => db.at<Sent<Mail>>('localMail');
export const smsOutbox = (db: Database) => db.at<Sent<Sms>>('localSms');

export function localAdapters(db: Database) {
  return {
    payments: new LocalGateway(db),
    mail: {
      async send(mail) {
        await mailOutbox(db)
          .doc(mail.idempotencyKey)
          .set({ ...mail, sentAt: Date.now() });
      },
    },
    sms: {
      async send(sms) {
        await smsOutbox(db).add({ ...sms, sentAt: Date.now() });
      },
    },
  } satisfies Adapters;
}
