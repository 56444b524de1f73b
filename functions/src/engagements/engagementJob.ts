import type { Engagement } from '../../../domain/model/engagements';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import { openEngagement, type Dossier } from '../events/dossier';

/** Makes a job that works on one engagement in one commit, and does nothing if it is gone. */
export const engagementJob =
  (work: (dossier: Dossier, engagement: Engagement) => unknown) =>
  (backend: Backend, { engagementId }: { engagementId: string }) =>
    transact(backend, async commit => {
      if (!(await commit.get(commit.db.doc('engagements', engagementId)))) return;
      const { dossier, engagement } = await openEngagement(commit, engagementId);
      await work(dossier, engagement);
    });
