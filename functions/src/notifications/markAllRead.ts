import { pagesOf } from '../core/database';
import { fanOut } from '../core/fanOut';
import type { Handler } from '../core/handlers';

const PAGE_SIZE = 1000;

export const markAllRead: Handler<'markAllRead'> = {
  async staged({ backend, user }, { upTo }) {
    const unread = backend.db
      .all('notifications')
      .where('userId', '==', user.id)
      .where('read', '==', false)
      .where('createdAt', '<=', upTo)
      .orderBy('createdAt', 'desc')
      .select('createdAt');
    for await (const page of pagesOf(unread, PAGE_SIZE))
      await fanOut(backend, page, ({ ref }, batch) => batch.update(ref, { read: true }));
  },
};
