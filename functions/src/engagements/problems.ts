import type { Engagement, Problem } from '../../../domain/model/engagements';
import { autoCompletesAt, refundFollows } from '../../../domain/workflow';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import type { CallerCommit, Handler } from '../core/handlers';
import { openEngagement, openOwnEngagement, type Dossier } from '../events/dossier';
import { enqueue } from '../jobs/enqueue';
import { makeMove, release } from './moves';

type Ending = Omit<NonNullable<Problem['ending']>, 'at'>;

export const reportProblem: Handler<'reportProblem'> = async (commit, { engagementId, text }) => {
  const { dossier, engagement, side } = await openOwnEngagement(commit, engagementId);
  makeMove(dossier, engagement, 'reportProblem', side);
  engagement.problem = { by: side, text, reportedAt: commit.now, ending: null };
};

export const withdrawProblem = givingWay('withdrawProblem', 'withdrawn');
export const concedeProblem = givingWay('concedeProblem', 'conceded');

/** The operator's decision: the money stays, or the engagement is cancelled and refunded in full. */
export function decideProblem(backend: Backend, engagementId: string, refund: boolean) {
  return transact(backend, async commit => {
    const { dossier, engagement } = await openEngagement(commit, engagementId);
    makeMove(dossier, engagement, 'decideProblem', 'system');
    endProblem(dossier, engagement, { how: 'decided', refunded: refund });
  });
}

function givingWay(move: 'withdrawProblem' | 'concedeProblem', how: Ending['how']) {
  return async (commit: CallerCommit, { engagementId }: { engagementId: string }) => {
    const { dossier, engagement, side } = await openOwnEngagement(commit, engagementId);
    makeMove(dossier, engagement, move, side);
    endProblem(dossier, engagement, { how, refunded: refundFollows(engagement, side) });
  };
}

/** Records the ending, and restarts what the problem held: its timer may have passed meanwhile. */
function endProblem(dossier: Dossier, engagement: Engagement, ending: Ending) {
  const { commit } = dossier;
  const subject = { engagementId: engagement.id };
  engagement.problem &&= { ...engagement.problem, ending: { ...ending, at: commit.now } };

  if (engagement.status === 'cancelled') {
    if (ending.refunded) enqueue(commit, 'returnMoney', subject);
  } else if (ending.refunded) {
    makeMove(dossier, engagement, 'undoDelivery', 'system');
    release(dossier, engagement, { by: 'system', reason: 'problem_upheld', note: '' });
  } else {
    enqueue(commit, 'autoComplete', subject, autoCompletesAt(engagement));
  }
}
