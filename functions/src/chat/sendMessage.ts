import { linkTo } from '../../../domain/links';
import { notificationIdOf, threadId } from '../../../domain/model/chat';
import { otherSide, partyId, sideOf } from '../../../domain/model/engagements';
import { isActive, personOf, type Person } from '../../../domain/model/people';
import { Refused } from '../../../domain/refusals';
import { refuseIfBlocked } from '../accounts/blocks';
import type { Handler } from '../core/handlers';
import { notify } from '../notifications/notify';

const PREVIEW_LENGTH = 140;

const previewOf = (text: string) =>
  [...text.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');

export const sendMessage: Handler<'sendMessage'> = async (commit, { bidId, messageId, text }) => {
  const { db, user: sender } = commit;
  const ref = db.messages(bidId).doc(messageId);
  const threadOf = (userId: string) => db.doc('threads', threadId(bidId, userId));
  const [bid, earlier, mine] = await commit.getAll(db.doc('bids', bidId), ref, threadOf(sender.id));
  const side = bid && sideOf(bid, sender.id);
  if (!bid || !side) throw new Refused('not_found');
  if (earlier) return;

  const readerId = partyId(bid, otherSide(side));
  const [[reader, theirs]] = await Promise.all([
    commit.getAll(db.doc('users', readerId), threadOf(readerId)),
    refuseIfBlocked(commit, sender.id, readerId),
  ]);
  if (!reader || !isActive(reader)) throw new Refused('recipient_gone');

  const { eventId, category } = bid;
  // The bid's copy of the title may still be catching up with an edit.
  const eventTitle = mine?.eventTitle ?? (await commit.find(db.doc('events', eventId))).title;
  // Servers' clocks differ a little, and an answer must never sort before its question.
  const sentAt = Math.max(commit.now, (mine?.lastAt ?? 0) + 1);
  const summarise = ({ id: userId }: Person, other: Person, unreadCount: number) =>
    commit.set(threadOf(userId), {
      id: threadId(bidId, userId),
      userId,
      engagementId: bidId,
      eventId,
      eventTitle,
      category,
      other: personOf(other),
      lastText: previewOf(text),
      lastSenderId: sender.id,
      lastAt: sentAt,
      unreadCount,
    });

  const count = (theirs?.unreadCount ?? 0) + 1;
  commit.set(ref, { id: messageId, engagementId: bidId, senderId: sender.id, text, sentAt });
  summarise(sender, reader, mine?.unreadCount ?? 0);
  summarise(reader, sender, count);
  notify(commit, {
    id: notificationIdOf(threadOf(readerId)),
    userId: readerId,
    type: 'message',
    targetPath: linkTo.chat(bidId),
    eventTitle,
    person: sender,
    category,
    count,
  });
};
