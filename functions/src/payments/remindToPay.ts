import { dueOn } from '../../../domain/ledger';
import { DAY } from '../../../domain/time';
import { transact } from '../core/commit';
import { enqueue } from '../jobs/enqueue';
import type { JobHandler } from '../jobs/kinds';
import { tellPayer } from './notices';

/** Reminds once. While the organizer is not allowed to pay, the reminder waits too. */
export const remindToPay: JobHandler<'remindToPay'> = (backend, { engagementId, kind }) =>
  transact(backend, async commit => {
    const engagement = await commit.get(commit.db.doc('engagements', engagementId));
    const due = engagement && dueOn(engagement, commit.now);
    if (!engagement || due?.kind !== kind) return;
    if (due.heldBy) return enqueue(commit, 'remindToPay', { engagementId, kind }, commit.now + DAY);
    await tellPayer(commit, engagement, {
      type: `${kind}_reminder`,
      subjectId: engagementId,
      amount: due.amount,
    });
  });
