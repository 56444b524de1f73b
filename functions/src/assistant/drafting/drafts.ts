import { groupBy, sumBy, uniq } from 'es-toolkit';
import { EVENT_LIMITS } from '../../../../domain/actions/events';
import { lengthOf } from '../../../../domain/fields';
import type { DraftedNeed, NeedsDraft } from '../../../../domain/model/assistant';
import type { Language } from '../../../../domain/model/people';
import { splitTerms } from '../text';
import { toMinorUnits } from './amounts';
import { EVENT_KINDS } from './eventKinds';
import type { ParsedDescription, ServiceRequest } from './parseDescription';
import { findService, SERVICES, type ServiceId } from './services';
import { splitBudget } from './splitBudget';

/** The cost weight of a need that the user added. */
const DEFAULT_COST_WEIGHT = 8;
/** Keeps a note within `EVENT_LIMITS.note`. */
const MAX_NAMES_PER_NOTE = 6;

function formatGuestSuffix(guestCount: number | null, language: Language): string {
  if (guestCount === null || guestCount === 1) return '';
  return { en: ` for ${guestCount} guests`, es: ` para ${guestCount} invitados` }[language];
}

function formatServiceName({ serviceId, term, style }: ServiceRequest, language: Language): string {
  const names = splitTerms(SERVICES[serviceId].names[language]);
  const name = names.find(candidate => candidate === term) ?? names[0]!;
  return style ? `${name} (${style})` : name;
}

/** Creates one need per service. Its note lists each name that `requests` use for the service. */
function createNeeds(
  requests: ServiceRequest[],
  { guestCount, currency }: Pick<NeedsDraft, 'guestCount' | 'currency'>,
  language: Language,
): DraftedNeed[] {
  return Object.values(groupBy(requests, ({ serviceId }) => serviceId)).map(group => {
    const { serviceId, cap } = group[0]!;
    const { category, isSizedByGuests } = SERVICES[serviceId];
    const names = uniq(group.map(request => formatServiceName(request, language)))
      .slice(0, MAX_NAMES_PER_NOTE)
      .join(', ');
    const note = isSizedByGuests ? names + formatGuestSuffix(guestCount, language) : names;
    return { serviceId, category, note, budgetCap: toMinorUnits(cap, currency, guestCount) };
  });
}

const createCustomNeed = (note: string): DraftedNeed => ({
  serviceId: null,
  category: 'other',
  note,
  budgetCap: null,
});

function isExcluded({ serviceId, category }: DraftedNeed, excludedIds: ServiceId[]): boolean {
  return excludedIds.some(excludedId => {
    const excluded = SERVICES[excludedId];
    const service = findService(serviceId);
    if (excluded.genericFor === 'category') return excluded.category === category;
    const isSameGroup = excluded.group !== undefined && excluded.group === service?.group;
    // "No DJ" also removes the generic "Music", which DJs would bid on.
    const isEitherGeneric = excluded.genericFor === 'group' || service?.genericFor === 'group';
    return excludedId === serviceId || (isSameGroup && isEitherGeneric);
  });
}

/** Whether `request` takes the place of the default service `defaultId`. */
function replacesDefault({ serviceId }: ServiceRequest, defaultId: ServiceId): boolean {
  const { group } = SERVICES[serviceId];
  return serviceId === defaultId || (group !== undefined && group === SERVICES[defaultId].group);
}

const getCostWeight = ({ serviceId }: DraftedNeed) =>
  findService(serviceId)?.costWeight ?? DEFAULT_COST_WEIGHT;

/**
 * Gives every need a cap, with a sum of at most `budget`. Existing caps are kept if they leave
 * something for the other needs, and are scaled down otherwise.
 */
function assignCaps(needs: DraftedNeed[], budget: number | null): DraftedNeed[] {
  if (budget === null) return needs;
  const uncapped = needs.filter(({ budgetCap }) => budgetCap === null);
  const unallocated = budget - sumBy(needs, ({ budgetCap }) => budgetCap ?? 0);
  if (uncapped.length === 0 && unallocated >= 0) return needs;
  if (unallocated > 0) {
    const caps = splitBudget(unallocated, uncapped.map(getCostWeight));
    return needs.map(need => ({
      ...need,
      budgetCap: need.budgetCap ?? (caps[uncapped.indexOf(need)] || null),
    }));
  }
  const budgetPerWeight = budget / sumBy(needs, getCostWeight);
  const weights = needs.map(need => need.budgetCap ?? budgetPerWeight * getCostWeight(need));
  const caps = splitBudget(budget, weights);
  return needs.map((need, index) => ({ ...need, budgetCap: caps[index] || null }));
}

/** Drafts the requested services, followed by the event kind's defaults that are not ruled out. */
export function createDraft(description: ParsedDescription, language: Language): NeedsDraft {
  const { kind, requests, excludedIds, guestCount, currency } = description;
  const defaultRequests = getDefaultServiceIds(description)
    .filter(defaultId => !requests.some(request => replacesDefault(request, defaultId)))
    .map(serviceId => ({ serviceId }));
  const needs = [
    ...createNeeds(requests, description, language),
    ...description.customServices.map(createCustomNeed),
    ...createNeeds(defaultRequests, description, language).filter(
      need => !isExcluded(need, excludedIds),
    ),
  ].slice(0, EVENT_LIMITS.needs);
  const budget = toMinorUnits(description.budget, currency, guestCount);
  return {
    title: kind?.title[language] ?? '',
    guestCount,
    budget,
    currency,
    needs: assignCaps(needs, budget),
  };
}

function getDefaultServiceIds({
  kind,
  requests,
  isExhaustive,
  guestCount,
  budget,
}: ParsedDescription): ServiceId[] {
  if (isExhaustive) return [];
  if (kind) return kind.serviceIds;
  const hasOnlyFigures = requests.length === 0 && (guestCount !== null || budget !== undefined);
  return hasOnlyFigures ? EVENT_KINDS.at(-1)!.serviceIds : [];
}

/** Applies a follow-up such as "no DJ, add a magician" to `draft`, keeping the user's own edits. */
export function reviseDraft(
  draft: NeedsDraft,
  change: ParsedDescription,
  language: Language,
): NeedsDraft {
  const guestCount = change.guestCount ?? draft.guestCount;
  const newBudget = toMinorUnits(change.budget, change.currency, guestCount);
  const currency = newBudget === null ? draft.currency : change.currency;
  const requested = createNeeds(change.requests, { guestCount, currency }, language);

  const retained = draft.needs
    .filter(need => !isExcluded(need, change.excludedIds))
    .map(need => ({
      ...need,
      note: updateGuestSuffix(need, draft.guestCount, guestCount, language),
      budgetCap:
        requested.find(({ serviceId }) => serviceId === need.serviceId)?.budgetCap ??
        (newBudget === null ? need.budgetCap : null),
    }));
  const added = requested.filter(
    need => !retained.some(({ serviceId }) => serviceId === need.serviceId),
  );
  const addedCustom = change.customServices
    .filter(name => !retained.some(({ note }) => note === name))
    .map(createCustomNeed);
  const needs = [...retained, ...added, ...addedCustom].slice(0, EVENT_LIMITS.needs);
  const budget = newBudget ?? draft.budget;
  const affectsCaps = newBudget !== null || requested.length + addedCustom.length > 0;
  return {
    title: draft.title,
    guestCount,
    budget,
    currency,
    needs: affectsCaps ? assignCaps(needs, budget) : needs,
  };
}

function updateGuestSuffix(
  { serviceId, note }: DraftedNeed,
  oldCount: number | null,
  newCount: number | null,
  language: Language,
): string {
  if (!findService(serviceId)?.isSizedByGuests) return note;
  const oldSuffix = formatGuestSuffix(oldCount, language);
  const newSuffix = formatGuestSuffix(newCount, language);
  const updated = oldSuffix ? note.replace(oldSuffix, newSuffix) : note + newSuffix;
  return lengthOf(updated) <= EVENT_LIMITS.note ? updated : note;
}
