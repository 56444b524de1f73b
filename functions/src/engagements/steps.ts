import { CANCEL_REASONS } from '../../../domain/model/engagements';
import { hoursAfterMove } from '../../../domain/reconfirmation';
import { Refused } from '../../../domain/refusals';
import { refusalOfMove, type Move } from '../../../domain/workflow';
import type { CallerCommit, Handler } from '../core/handlers';
import { openOwnEngagement } from '../events/dossier';
import { claimSlot } from '../offers/capacity';
import { engagementJob } from './engagementJob';
import { applyMove, cancel, makeMove } from './moves';

/** The handler of an action that is one move of the workflow and nothing more. */
export const plainMove =
  (move: Move) =>
  async (commit: CallerCommit, { engagementId }: { engagementId: string }) => {
    const { dossier, engagement, side } = await openOwnEngagement(commit, engagementId);
    makeMove(dossier, engagement, move, side);
  };

export const reconfirm: Handler<'reconfirm'> = async (commit, { engagementId, eventRevision }) => {
  const { dossier, engagement, side } = await openOwnEngagement(commit, engagementId);
  makeMove(dossier, engagement, 'reconfirm', side);
  if (eventRevision !== dossier.event.revision) throw new Refused('event_changed');
  await claimSlot(commit, engagement.providerId, dossier.event);
  Object.assign(engagement, hoursAfterMove(engagement), { reconfirmFrom: null });
};

export const cancelEngagement: Handler<'cancelEngagement'> = async (
  commit,
  { engagementId, reason, note },
) => {
  const { dossier, engagement, side } = await openOwnEngagement(commit, engagementId);
  if (!CANCEL_REASONS[side].some(own => own === reason))
    throw new Refused('choose_one', { field: 'reason' });
  cancel(dossier, engagement, { by: side, reason, note });
};

export const autoComplete = engagementJob((dossier, engagement) => {
  if (!refusalOfMove(engagement, 'autoComplete', 'system', dossier.commit.now))
    applyMove(dossier, engagement, 'autoComplete', 'system');
});
