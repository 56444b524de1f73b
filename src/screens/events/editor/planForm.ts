import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import {
  EVENT_LIMITS,
  eventFields,
  needFields,
  type BasePlans,
  type EventPlan,
  type PlannedNeed,
} from '../../../../domain/actions/events';
import { getEventTimeZone } from '../../../../domain/eventPlan';
import { listOf } from '../../../../domain/fields';
import { currencyOfCountry } from '../../../../domain/localCurrency';
import type { Place } from '../../../../domain/model/place';
import { editableAmount } from '../../../../domain/money';
import { rule, type Refusal } from '../../../../domain/refusals';
import { DAY, instantToVenueTime, venueDay } from '../../../../domain/time';
import { typedAmount, typedCount, typedTime } from '../../../../domain/typed';

type Typed<Value, Name extends keyof Value> = Omit<Value, Name> & Record<Name, string>;
type TypedNeed = Typed<PlannedNeed, 'budgetCap'>;

/** A plan as it is typed. Times are the venue's wall clock, so they stay put when the place changes. */
export interface PlanValues extends Typed<
  Omit<EventPlan, 'needs'>,
  'startAt' | 'endAt' | 'guestCount' | 'budget'
> {
  needs: TypedNeed[];
  removedKeys: string[];
  basePlans: BasePlans;
}

export type PlanControl = Control<PlanValues, unknown, EventPlan>;

const USUAL_NOTICE = 30 * DAY;

export function blankValues({ timeZone, countryCode }: Place, now: number): PlanValues {
  const day = venueDay(now + USUAL_NOTICE, timeZone);
  return {
    title: '',
    description: '',
    startAt: `${day}T18:00`,
    endAt: `${day}T22:00`,
    timeZone,
    place: null,
    guestCount: '',
    budget: '',
    currency: currencyOfCountry(countryCode),
    visibility: 'private',
    shareAddress: false,
    client: '',
    needs: [],
    removedKeys: [],
    basePlans: [],
  };
}

/** Lays all or part of a plan over a form. Its needs are added to the form's. */
export function withPlan(values: PlanValues, plan: Partial<EventPlan>, locale: string): PlanValues {
  const { startAt, endAt, guestCount, budget, needs = [], ...untyped } = plan;
  const next = { ...values, ...untyped };
  const amount = (minor: number | null) =>
    minor === null ? '' : editableAmount(minor, next.currency, locale);
  return {
    ...next,
    ...(startAt !== undefined && { startAt: instantToVenueTime(startAt, getEventTimeZone(next)) }),
    ...(endAt !== undefined && { endAt: instantToVenueTime(endAt, getEventTimeZone(next)) }),
    ...(guestCount !== undefined && { guestCount: String(guestCount) }),
    ...(budget !== undefined && { budget: amount(budget) }),
    needs: [...next.needs, ...needs.map(need => ({ ...need, budgetCap: amount(need.budgetCap) }))],
  };
}

/** `needs` without those whose category and note are already in `values`. */
export function omitExistingNeeds(needs: PlannedNeed[], values: PlanValues): PlannedNeed[] {
  return needs.filter(
    ({ category, note }) =>
      !values.needs.some(need => need.category === category && need.note === note),
  );
}

/** Reads a form into a plan. `faultsIn` adds the rules that span fields, so all errors show at once. */
export function planSchema(
  values: PlanValues,
  locale: string,
  faultsIn: (plan: EventPlan) => Refusal[],
): v.GenericSchema<unknown, EventPlan> {
  const need = v.object({
    ...needFields,
    budgetCap: typedAmount(needFields.budgetCap, values.currency, locale),
  });
  const eachField = v.object({
    ...eventFields,
    startAt: typedTime(eventFields.startAt, getEventTimeZone(values)),
    endAt: typedTime(eventFields.endAt, getEventTimeZone(values)),
    guestCount: typedCount(eventFields.guestCount),
    budget: typedAmount(eventFields.budget, values.currency, locale),
    needs: listOf(need, EVENT_LIMITS.needs),
  });
  const acrossFields = v.rawCheck<EventPlan>(({ dataset: { value }, addIssue }) => {
    for (const { code, field } of faultsIn(value as EventPlan)) {
      const step = { type: 'unknown', origin: 'value', input: value, key: field, value } as const;
      addIssue({ message: rule(code), path: [step] });
    }
  });
  // A field stops at its first error, but the plan as a whole goes on to the second check.
  const schema = v.pipe(v.config(eachField, { abortPipeEarly: true }), acrossFields);
  return v.config(schema, { abortPipeEarly: false });
}

/** Reads YYYY-MM-DDTHH:mm as UTC, for arithmetic and formatting that ignore the time zone. */
export const parseWallClock = (local: string) => Date.parse(`${local}:00Z`);

/** The end that keeps an event's length on the wall clock when its start moves. */
export function endAfterMove(endAt: string, oldStart: string, newStart: string): string {
  const length = parseWallClock(endAt) - parseWallClock(oldStart);
  return length > 0 ? instantToVenueTime(parseWallClock(newStart) + length, 'UTC') : endAt;
}
