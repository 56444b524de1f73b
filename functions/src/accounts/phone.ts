import { createHmac, randomInt, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { PHONE_CODE } from '../../../domain/actions/accounts';
import type { Language } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { MINUTE } from '../../../domain/time';
import { adapterOf } from '../core/backend';
import type { Database } from '../core/database';
import type { CallerCommit, Handler } from '../core/handlers';
import { enqueue } from '../jobs/enqueue';
import { saveUser } from './copies';
import { readMobileNumber } from './mobileNumber';

/** `phoneCodes/{uid}`: the one code that an account may answer. */
interface PendingCode {
  phone: string;
  salt: string;
  hash: string;
  triesLeft: number;
  sentAt: number;
}

const MINUTES = PHONE_CODE.life / MINUTE;
const TEXTS: Record<Language, (code: string) => string> = {
  en: code => `${code} is your Bunting code. It works for ${MINUTES} minutes. Don't share it.`,
  es: code => `${code} es tu código de Bunting. Vale ${MINUTES} minutos. No lo compartas.`,
};

export const phoneCodeOf = (db: Database, userId: string) =>
  db.at<PendingCode>('phoneCodes').doc(userId);

const hashOf = (code: string, salt: string) =>
  createHmac('sha256', salt).update(code).digest('hex');

export const sendPhoneCode: Handler<'sendPhoneCode'> = {
  async staged({ backend, user, documents, transact }, input) {
    const sms = adapterOf(backend, 'sms');
    const mobile = readMobileNumber(input.phone, user.city!.countryCode);
    if (!mobile) throw new Refused('phone_invalid', { field: 'phone' });
    const { number: phone } = mobile;
    const result = { sentTo: mobile.formatInternational() };

    const ref = phoneCodeOf(backend.db, user.id);
    const last = await documents.get(ref);
    if (last?.phone === phone && backend.clock() < last.sentAt + PHONE_CODE.resendAfter)
      return result;

    const code = String(randomInt(10 ** PHONE_CODE.digits)).padStart(PHONE_CODE.digits, '0');
    const salt = randomUUID();
    const pending = { phone, salt, hash: hashOf(code, salt), triesLeft: PHONE_CODE.tries };
    await transact(async commit => commit.set(ref, { ...pending, sentAt: commit.now }));
    try {
      await sms.send({ to: phone, text: TEXTS[user.language](code) });
    } catch (error) {
      logger.error('A phone code could not be sent', error);
      await ref.delete();
      throw new Refused('sms_failed');
    }
    return result;
  },
};

export const tryPhoneCode: Handler<'tryPhoneCode'> = async (commit, { code }) => {
  const ref = phoneCodeOf(commit.db, commit.user.id);
  const pending = await commit.get(ref);
  if (!pending || commit.now >= pending.sentAt + PHONE_CODE.life)
    throw new Refused('code_expired', { field: 'code' });
  if (pending.triesLeft === 0) throw new Refused('code_exhausted', { field: 'code' });

  if (hashOf(code, pending.salt) !== pending.hash) {
    const triesLeft = pending.triesLeft - 1;
    commit.update(ref, { triesLeft });
    return { verified: false, triesLeft };
  }
  setPhone(commit, pending.phone);
  return { verified: true };
};

export const removePhone: Handler<'removePhone'> = async commit => {
  if (commit.user.phone) setPhone(commit, null);
};

function setPhone(commit: CallerCommit, phone: string | null) {
  const { db, user } = commit;
  commit.delete(phoneCodeOf(db, user.id));
  saveUser(commit, { ...user, phone });
  enqueue(commit, 'refreshReputation', { userId: user.id });
}
