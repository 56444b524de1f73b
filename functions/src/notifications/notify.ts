import type { Notification } from '../../../domain/model/notifications';
import { personOf } from '../../../domain/model/people';
import type { Writer } from '../core/commit';

export type Notice = Pick<Notification, 'userId' | 'type' | 'targetPath' | 'eventTitle'> &
  Partial<Pick<Notification, 'id' | 'person' | 'category' | 'money' | 'count'>>;

/** Adds an entry to someone's list. One with the same `id` replaces the earlier one. */
export function notify(writer: Writer, { id, person, ...notice }: Notice): void {
  const notifications = writer.db.all('notifications');
  const ref = id ? notifications.doc(id) : notifications.doc();
  writer.set(ref, {
    category: null,
    money: null,
    count: 1,
    ...notice,
    id: ref.id,
    person: person ? personOf(person) : null,
    read: false,
    createdAt: writer.now,
  });
}
