import { isEqual } from 'es-toolkit';
import { PROVIDER_LIMITS } from '../../../domain/actions/bids';
import { Refused } from '../../../domain/refusals';
import type { Handler } from '../core/handlers';

export const saveTemplate: Handler<'saveTemplate'> = async (
  commit,
  { templateId: id, ...fields },
) => {
  const ref = commit.db.doc('providerSettings', commit.user.id);
  const before = (await commit.find(ref)).templates;
  const byId = new Map(before.map(template => [template.id, template]));
  const templates = [...byId.set(id, { id, ...fields }).values()];
  const limit = PROVIDER_LIMITS.templates;
  if (templates.length > limit) throw new Refused('too_many_templates', { values: { limit } });
  if (!isEqual(templates, before)) commit.update(ref, { templates });
};

export const deleteTemplate: Handler<'deleteTemplate'> = async (commit, { templateId }) => {
  const ref = commit.db.doc('providerSettings', commit.user.id);
  const before = (await commit.find(ref)).templates;
  const templates = before.filter(({ id }) => id !== templateId);
  if (templates.length < before.length) commit.update(ref, { templates });
};
