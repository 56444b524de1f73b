import type { Message } from '../../../domain/model/chat';
import { venueDay } from '../../../domain/time';
import type { Parcel } from '../../store/outbox';

export type Line = { id: string } & (
  | { kind: 'day'; at: number }
  | { kind: 'sent'; message: Message }
  | { kind: 'unsent'; parcel: Parcel<'sendMessage'> }
);

/** A chat from the bottom up: what is still on this phone, then each day's messages and its heading. */
export function linesOf(
  newestFirst: Message[],
  queued: Parcel<'sendMessage'>[],
  timeZone: string,
): Line[] {
  const arrived = new Set(newestFirst.map(({ id }) => id));
  const lines = queued
    .map((parcel): Line => ({ id: parcel.input.messageId, kind: 'unsent', parcel }))
    .filter(({ id }) => !arrived.has(id))
    .reverse();
  const days = newestFirst.map(({ sentAt }) => venueDay(sentAt, timeZone));
  newestFirst.forEach((message, index) => {
    const day = days[index]!;
    lines.push({ id: message.id, kind: 'sent', message });
    if (day !== days[index + 1]) lines.push({ id: day, kind: 'day', at: message.sentAt });
  });
  return lines;
}
