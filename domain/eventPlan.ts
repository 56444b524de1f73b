import type { EventPlan, PlannedNeed } from './actions/events';
import { datesDiffer, placesDiffer } from './eventViews';
import { needKeyOf, type Event, type EventRecords, type Need } from './model/events';
import type { Refusal } from './refusals';

function faultsAmong(checks: [broken: boolean, code: Refusal['code'], field: string][]): Refusal[] {
  return checks.filter(([broken]) => broken).map(([, code, field]) => ({ code, field }));
}

const faultsInAnyPlan = ({ startAt, endAt, needs }: EventPlan) =>
  faultsAmong([
    [endAt <= startAt, 'end_before_start', 'endAt'],
    [new Set(needs.map(({ key }) => key)).size < needs.length, 'invalid', 'needs'],
  ]);

/** What stops a plan from being saved or published, beyond the rules of each field. */
export function faultsInPlan(
  plan: EventPlan,
  purpose: 'draft' | 'publish',
  now: number,
): Refusal[] {
  return [
    ...faultsAmong([
      [plan.startAt <= now, 'start_in_past', 'startAt'],
      [purpose === 'publish' && !plan.place, 'place_required', 'place'],
      [purpose === 'publish' && plan.needs.length === 0, 'needs_required', 'needs'],
    ]),
    ...faultsInAnyPlan(plan),
  ];
}

/** What stops a plan from replacing that of a published event. */
export function faultsInEdit(plan: EventPlan, event: Event, needs: Need[], now: number): Refusal[] {
  const bidOn = needs.filter(({ hasBids }) => hasBids);
  const changesCategory = ({ key, category }: PlannedNeed) =>
    bidOn.some(need => needKeyOf(need) === key && need.category !== category);
  const recategorised = plan.needs.findIndex(changesCategory);
  return [
    ...faultsAmong([
      [plan.startAt !== event.startAt && plan.startAt <= now, 'start_in_past', 'startAt'],
      [plan.endAt <= now, 'end_in_past', 'endAt'],
      [!plan.place, 'place_required', 'place'],
      [plan.currency !== event.currency && bidOn.length > 0, 'currency_locked', 'currency'],
      [recategorised >= 0, 'category_locked', `needs.${recategorised}.category`],
    ]),
    ...faultsInAnyPlan(plan),
  ];
}

/** Whether a plan has another date or place than the published event. */
export function movesEvent(plan: EventPlan, event: Event): boolean {
  if (!plan.place || !event.place) return false;
  const after = { ...plan, place: plan.place };
  const before = { ...event, place: event.place };
  return datesDiffer(before, after) || placesDiffer(before, after);
}

/** The time zone of `place`, or `timeZone` until a place is chosen. */
export const getEventTimeZone = ({ place, timeZone }: Pick<EventPlan, 'place' | 'timeZone'>) =>
  place?.timeZone ?? timeZone;

/** `plan` as it reads back once it is stored. */
export const normalizePlan = (plan: EventPlan): EventPlan => ({
  ...plan,
  timeZone: getEventTimeZone(plan),
});

/** The plan that an event and these needs stand for. */
export function planOf(event: Event, needs: Need[]): EventPlan {
  const { title, description, startAt, endAt, timeZone, place, guestCount } = event;
  const { budget, currency, visibility, shareAddress, client } = event;
  return {
    ...{ title, description, startAt, endAt, timeZone, place, guestCount },
    ...{ budget, currency, visibility, shareAddress, client },
    needs: needs.map(need => {
      const { category, note, budgetCap } = need;
      return { key: needKeyOf(need), category, note, budgetCap };
    }),
  };
}

/** The plan that the editor shows, which omits closed needs. */
export function getEditablePlan({ event, needs }: EventRecords): EventPlan {
  const editableNeeds = needs.filter(({ status }) => status !== 'closed');
  return planOf(event, editableNeeds);
}
