import { transact } from '../core/commit';
import { pagesOf } from '../core/database';
import type { JobHandler } from '../jobs/kinds';

export const retitleThreads: JobHandler<'retitleThreads'> = async (backend, { eventId }) => {
  const { db } = backend;
  for await (const page of pagesOf(db.all('threads').where('eventId', '==', eventId))) {
    // Reading the title in each commit keeps a slow run from undoing a later edit's.
    await transact(backend, async commit => {
      const event = await commit.get(db.doc('events', eventId));
      if (event) page.forEach(({ ref }) => commit.update(ref, { eventTitle: event.title }));
    });
  }
};
