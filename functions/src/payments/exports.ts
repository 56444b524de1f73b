import { difference, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { ExportedFile } from '../../../domain/actions/payments';
import { sideOf } from '../../../domain/model/engagements';
import type { Charge, Payment } from '../../../domain/model/payments';
import type { Person } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { rowsOf, type Database } from '../core/database';
import type { Handler, StagedCall } from '../core/handlers';
import { consumePrefetchedRateLimit } from '../core/rates';
import { readerOf } from '../mail/reader';

export const LARGE_EXPORT_ROW_COUNT = 500;
const PERSON_FIELDS: (keyof Person)[] = ['id', 'displayName', 'avatarUrl', 'deleted'];
/** Decoding fields takes most of a large export's time, so it reads only those that it prints. */
const CHARGE_FIELDS = [
  'ownerId',
  'providerId',
  'kind',
  'eventTitle',
  'category',
  'providerRef',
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
    const firstPage = await readFirstPage(
      db
        .all('payments')
        .where('eventId', '==', eventId)
        .where('status', 'in', ['succeeded', 'refunded']),
    );
    return async call => {
      // A charge names the event's owner too, which saves reading the event.
      const owned = firstPage.charges[0] ?? (await call.documents.get(db.doc('events', eventId)));
      if (owned?.ownerId !== userId) throw new Refused('not_found');
      return exportCharges(call, firstPage);
    };
  },
};

export const exportEarnings: Handler<'exportEarnings'> = {
  async preload({ db }, userId) {
    const firstPage = await readFirstPage(
      db
        .all('payments')
        .where('providerId', '==', userId)
        .where('chargedAt', '>', 0)
        .orderBy('chargedAt', 'desc'),
    );
    return async call => exportCharges(call, firstPage);
  },
};

interface FirstPage {
  charges: ExportedCharge[];
  /** The charges after this page. Null unless the page is full. */
  remainderQuery: Query<ExportedCharge> | null;
}

async function readFirstPage(chargesQuery: Query<Payment>): Promise<FirstPage> {
  const query = chargesQuery.select(...CHARGE_FIELDS) as Query<ExportedCharge>;
  const { docs } = await query.limit(LARGE_EXPORT_ROW_COUNT).get();
  return {
    charges: docs.map(snapshot => snapshot.data()),
    remainderQuery: docs.length === LARGE_EXPORT_ROW_COUNT ? query.startAfter(docs.at(-1)) : null,
  };
}

/** Returns `knownPeople` and everyone else whom `charges` name. */
async function readPeople(db: Database, charges: ExportedCharge[], knownPeople: Person[]) {
  const namedIds = uniq(charges.flatMap(({ ownerId, providerId }) => [ownerId, providerId]));
  const knownIds = knownPeople.map(({ id }) => id);
  const refs = difference(namedIds, knownIds).map(id => db.doc('users', id));
  if (refs.length === 0) return knownPeople;
  const snapshots = await db.firestore.getAll(...refs, { fieldMask: PERSON_FIELDS });
  return [...knownPeople, ...snapshots.map(snapshot => snapshot.data() as Person)];
}

/** Reading past a full first page consumes the `largeExport` rate. */
async function exportCharges(call: StagedCall, firstPage: FirstPage) {
  const { backend, user } = call;
  const { remainderQuery } = firstPage;
  if (remainderQuery) await consumePrefetchedRateLimit(call, 'largeExport');
  const [remainingCharges, firstPagePeople] = await Promise.all([
    remainderQuery ? rowsOf(remainderQuery) : [],
    readPeople(backend.db, firstPage.charges, [user]),
  ]);
  const people = await readPeople(backend.db, remainingCharges, firstPagePeople);
  const charges = [...firstPage.charges, ...remainingCharges];

  const { paymentsCsv } = await import('./paymentsCsv');
  const reader = readerOf(user);
  const name = `${reader.t('payments.files.payments')}.csv`;
  return fileOf(name, 'text/csv', paymentsCsv(charges, people, reader));
}

function fileOf(fileName: string, mimeType: string, text: string): ExportedFile {
  return { fileName, mimeType, base64: Buffer.from(text).toString('base64') };
}
