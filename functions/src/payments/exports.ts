import { uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { ExportedFile } from '../../../domain/actions/payments';
import { sideOf } from '../../../domain/model/engagements';
import { isCharge, type Payment } from '../../../domain/model/payments';
import { Refused } from '../../../domain/refusals';
import { rowsOf } from '../core/database';
import type { Handler, StagedCall } from '../core/handlers';
import { readerOf } from '../mail/reader';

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
  async staged(call, { eventId }) {
    const { db } = call.backend;
    const event = await call.documents.get(db.doc('events', eventId));
    if (event?.ownerId !== call.user.id) throw new Refused('not_found');
    return exportCharges(call, db.all('payments').where('eventId', '==', eventId));
  },
};

export const exportEarnings: Handler<'exportEarnings'> = {
  staged: call =>
    exportCharges(call, call.backend.db.all('payments').where('providerId', '==', call.user.id)),
};

async function exportCharges({ backend: { db }, user }: StagedCall, payments: Query<Payment>) {
  const charged = payments.where('status', 'in', ['succeeded', 'refunded']);
  const charges = (await rowsOf(charged)).filter(isCharge);
  const refs = uniq(charges.flatMap(({ ownerId, providerId }) => [ownerId, providerId]))
    .filter(id => id !== user.id)
    .map(id => db.doc('users', id));
  const others = refs.length === 0 ? [] : await db.firestore.getAll(...refs);
  const people = [user, ...others.map(snapshot => snapshot.data() as typeof user)];
  const { paymentsCsv } = await import('./paymentsCsv');
  const reader = readerOf(user);
  const name = `${reader.t('payments.files.payments')}.csv`;
  return fileOf(name, 'text/csv', paymentsCsv(charges, people, reader));
}

function fileOf(fileName: string, mimeType: string, text: string): ExportedFile {
  return { fileName, mimeType, base64: Buffer.from(text).toString('base64') };
}
