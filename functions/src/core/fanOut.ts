import { chunk } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { Backend } from './backend';
import type { Writer } from './commit';

const ITEMS_PER_BATCH = 250;
const BATCHES_AT_ONCE = 8;

/** Writes for thousands of items. Each item's writes land together; the whole does not. */
export async function fanOut<Item>(
  { db, clock }: Backend,
  items: Item[],
  write: (item: Item, batch: WriteBatch, writer: Writer) => void,
): Promise<void> {
  const groups = chunk(items, ITEMS_PER_BATCH).values();
  const drain = async () => {
    for (const group of groups) {
      const batch = db.firestore.batch();
      const writer: Writer = { db, now: clock(), set: (ref, data) => batch.set(ref, data) };
      group.forEach(item => write(item, batch, writer));
      await batch.commit();
    }
  };
  // Every lane finishes before a failure is thrown, so a retry never races this attempt.
  const lanes = await Promise.allSettled(Array.from({ length: BATCHES_AT_ONCE }, drain));
  const failed = lanes.find(lane => lane.status === 'rejected');
  if (failed) throw failed.reason;
}
