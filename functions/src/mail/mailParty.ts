import { bookingSummary, type Reader } from '../../../domain/bookingSummary';
import type { Engagement, Side } from '../../../domain/model/engagements';
import type { User } from '../../../domain/model/people';
import { adapterOf, type Backend } from '../core/backend';
import { readerOf } from './reader';

/** An engagement with its parties' accounts in place of the copies, which may lag a deletion. */
export type Correspondence = Engagement & Record<Side, User>;

export interface Letter {
  headline: string;
  paragraphs: (string | null)[];
}

export async function correspondenceOn(
  { db }: Backend,
  engagementId: string,
): Promise<Correspondence | null> {
  const engagement = (await db.doc('engagements', engagementId).get()).data();
  if (!engagement) return null;
  const account = async (id: string) => (await db.doc('users', id).get()).data();
  const [organizer, provider] = await Promise.all([
    account(engagement.ownerId),
    account(engagement.providerId),
  ]);
  return organizer && provider ? { ...engagement, organizer, provider } : null;
}

/** Mails one side of a booking in their language, unless their account is deleted. */
export async function mailParty(
  backend: Backend,
  booking: Correspondence,
  { side, idempotencyKey }: { side: Side; idempotencyKey: string },
  write: (reader: Reader) => Letter,
): Promise<void> {
  const recipient = booking[side];
  if (recipient.deleted) return;
  const reader = readerOf(recipient);
  const { headline, paragraphs } = write(reader);
  const ending = [bookingSummary(booking, reader), reader.t('payments.mail.signOff')];
  await adapterOf(backend, 'mail').send({
    to: recipient.email,
    // A line break in a subject would start another mail header.
    subject: `${headline}: ${booking.event.title}`.replace(/[\s\p{Cc}]+/gu, ' '),
    text: [...paragraphs, ...ending].filter(Boolean).join('\n\n'),
    idempotencyKey,
  });
}
