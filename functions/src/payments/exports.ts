import { uniq } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { ExportedFile } from '../../../domain/actions/payments';
import { sideOf } from '../../../domain/model/engagements';
import type { Charge, Payment } from '../../../domain/model/payments';
import type { Person } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { rowsOf } from '../core/database';
import type { Handler, StagedCall } from '../core/handlers';
import { consumeRateLimit } from '../core/rates';
import { readerOf } from '../mail/reader';

export const LARGE_EXPORT_ROW_COUNT = 100;
const PERSON_FIELDS: (keyof Person)[] = ['id', 'displayName', 'avatarUrl', 'deleted'];
const CHARGE_FIELDS = [
  'id',
  'ownerId',
  'providerId',
  'kind',
  'eventTitle',
  'category',
  'providerRef',
  'status',
  'amount',
  'currency',
  'chargedAt',
  'refundedAt',
] as const;

export type ExportedCharge = Pick<Charge, (typeof CHARGE_FIELDS)[number]>;

// Each format's library loads on first use, so that other calls start without it.

export const exportCalendar: Handler<'exportCalendar'> = {
  async staged({ backend, user, documents }, { engagementId }) {
    const engagement = await documents.get(backend.db.doc('engagements', engagementId));
    if (!engagement || !sideOf(engagement, user.id)) throw new Refused('not_found');
    const { bookingCalendar } = await import('./bookingCalendar');
    const reader = readerOf(user);
    const name = `${reader.t('payments.files.booking')}.ics`;
    return fileOf(name, 'text/calendar', bookingCalendar(engagement, reader));
  },
};

export const exportEventPayments: Handler<'exportEventPayments'> = {
  async preload({ db }, userId, { eventId }) {
    const firstPage = await readFirstPage(db.all('payments').where('eventId', '==', eventId));
    return async call => {
      // A charge names the event's owner too, which saves reading the event.
      const owned = firstPage.charges[0] ?? (await call.documents.get(db.doc('events', eventId)));
      if (owned?.ownerId !== userId) throw new Refused('not_found');
      return exportCharges(call, await readAllCharges(call, firstPage));
    };
  },
};

export const exportEarnings: Handler<'exportEarnings'> = {
  async preload({ db }, userId) {
    const firstPage = await readFirstPage(db.all('payments').where('providerId', '==', userId));
    return async call => exportCharges(call, await readAllCharges(call, firstPage));
  },
};

interface FirstPage {
  query: Query<ExportedCharge>;
  charges: ExportedCharge[];
}

async function readFirstPage(payments: Query<Payment>): Promise<FirstPage> {
  const query = payments
    .where('status', 'in', ['succeeded', 'refunded'])
    .orderBy(FieldPath.documentId())
    .select(...CHARGE_FIELDS) as Query<ExportedCharge>;
  return { query, charges: await rowsOf(query.limit(LARGE_EXPORT_ROW_COUNT)) };
}

/** Reading past a full first page consumes the `largeExport` rate. */
async function readAllCharges(
  call: StagedCall,
  { query, charges }: FirstPage,
): Promise<ExportedCharge[]> {
  if (charges.length < LARGE_EXPORT_ROW_COUNT) return charges;
  await call.transact(commit => consumeRateLimit(commit, 'largeExport'));
  const remaining = await rowsOf(query.startAfter(charges.at(-1)!.id));
  return [...charges, ...remaining];
}

async function exportCharges({ backend: { db }, user }: StagedCall, charges: ExportedCharge[]) {
  const refs = uniq(charges.flatMap(({ ownerId, providerId }) => [ownerId, providerId]))
    .filter(id => id !== user.id)
    .map(id => db.doc('users', id));
  const others =
    refs.length === 0 ? [] : await db.firestore.getAll(...refs, { fieldMask: PERSON_FIELDS });
  const people = [user, ...others.map(snapshot => snapshot.data() as Person)];
  const { paymentsCsv } = await import('./paymentsCsv');
  const reader = readerOf(user);
  const name = `${reader.t('payments.files.payments')}.csv`;
  return fileOf(name, 'text/csv', paymentsCsv(charges, people, reader));
}

function fileOf(fileName: string, mimeType: string, text: string): ExportedFile {
  return { fileName, mimeType, base64: Buffer.from(text).toString('base64') };
}
