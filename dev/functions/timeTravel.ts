import { sortBy } from 'es-toolkit';
import { getHeldSlot } from '../../domain/capacity';
import { MINUTE } from '../../domain/time';
import type { Backend } from '../../functions/src/core/backend';
import { rowsOf } from '../../functions/src/core/database';
import { jobsIn } from '../../functions/src/jobs/enqueue';
import { runJob } from '../../functions/src/jobs/runJobs';

const INSTANT_FIELD = /^(at|available(From|To)|refundHeldUntil|\w+At)$/;

function shiftInstants(value: unknown, offsetMs: number, field = ''): unknown {
  if (typeof value === 'number') return INSTANT_FIELD.test(field) ? value - offsetMs : value;
  if (Array.isArray(value)) return value.map(item => shiftInstants(item, offsetMs));
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, shiftInstants(item, offsetMs, key)]),
  );
}

async function refreshHeldSlots({ db }: Backend, eventId: string) {
  for (const engagement of await rowsOf(db.all('engagements').where('eventId', '==', eventId))) {
    const slot = getHeldSlot(engagement);
    if (!slot) continue;
    const fields = { byEngagementId: { [engagement.id]: slot } };
    await db.doc('heldSlots', engagement.providerId).set(fields, { merge: true });
  }
}

/**
 * Lets time pass for one event, until its start or by a number of milliseconds. The clock stays
 * real: every instant of the event moves back instead, and then its due jobs run.
 */
export async function bringForward(
  backend: Backend,
  eventId: string,
  amount: 'start' | number,
): Promise<void> {
  const { db } = backend;
  const event = await db.doc('events', eventId).get();
  const requestedMs = amount === 'start' ? event.get('startAt') - backend.clock() : amount;
  const offsetMs = Math.max(0, Math.ceil(requestedMs / MINUTE) * MINUTE);

  const names = ['matches', 'bids', 'engagements', 'payments', 'timeline', 'interests'];
  const queries = [
    event.ref.collection('needs'),
    db.firestore.collection('listings').where('id', '==', eventId),
    ...names.map(name => db.firestore.collection(name).where('eventId', '==', eventId)),
  ];
  const records = [
    event,
    ...(await Promise.all(queries.map(query => query.get()))).flatMap(({ docs }) => docs),
  ];
  const ids = new Set(records.map(({ id }) => id));
  const timers = (await jobsIn(db).where('timed', '==', true).get()).docs.filter(job =>
    Object.values(job.data().payload).some(id => ids.has(id)),
  );

  const batch = db.firestore.batch();
  for (const record of [...records, ...timers])
    batch.set(db.firestore.doc(record.ref.path), shiftInstants(record.data(), offsetMs) as object);
  await batch.commit();
  await refreshHeldSlots(backend, eventId);
  for (const timer of sortBy(timers, [job => job.data().runAt])) {
    if (timer.data().runAt - offsetMs <= backend.clock())
      await runJob(backend, timer.id, timer.data());
  }
}
