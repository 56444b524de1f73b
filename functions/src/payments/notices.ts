import { linkTo } from '../../../domain/links';
import type { Engagement } from '../../../domain/model/engagements';
import type { NotificationType } from '../../../domain/model/notifications';
import type { Commit } from '../core/commit';
import { notify } from '../notifications/notify';

/** Tells an engagement's organizer about an amount, once for each `subjectId` and type. */
export async function tellPayer(
  commit: Commit,
  engagement: Engagement,
  { type, subjectId, amount }: { type: NotificationType; subjectId: string; amount: number },
): Promise<void> {
  const { db } = commit;
  const id = `${type}_${subjectId}`;
  const [payer, told] = await commit.getAll(
    db.doc('users', engagement.ownerId),
    db.doc('notifications', id),
  );
  if (told || !payer || payer.deleted) return;
  notify(commit, {
    id,
    userId: payer.id,
    type,
    targetPath: linkTo.engagement(engagement.id),
    eventTitle: engagement.event.title,
    person: engagement.provider,
    category: engagement.category,
    money: { amount, currency: engagement.currency },
  });
}
