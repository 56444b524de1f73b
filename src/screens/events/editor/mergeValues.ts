import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import type { EventPlan } from '../../../../domain/actions/events';
import { normalizePlan } from '../../../../domain/eventPlan';
import { planSchema, withPlan, type PlanValues } from './planForm';

/** The fields of a group depend on each other, so they are always taken from the same side. */
const FIELD_GROUPS = {
  title: ['title'],
  description: ['description'],
  client: ['client'],
  place: ['place'],
  times: ['startAt', 'endAt'],
  guestCount: ['guestCount'],
  budget: ['budget', 'currency'],
  visibility: ['visibility', 'shareAddress'],
} satisfies Record<string, (keyof PlanValues)[]>;

export type FieldGroup = keyof typeof FIELD_GROUPS;
type Selector = (version: PlanValues) => unknown;
export type Side = 'local' | 'remote';
/** The side that the user chose for each conflict, by field group or need key. */
export type Resolutions = Partial<Record<string, Side>>;

/** The field groups and needs that both sides changed, to different values. */
export interface Conflicts extends Record<Side, PlanValues> {
  groups: FieldGroup[];
  needKeys: string[];
}

export const findNeed = ({ needs }: PlanValues, needKey: string) =>
  needs.find(({ key }) => key === needKey);

const pickGroup = (values: PlanValues, group: FieldGroup): Partial<PlanValues> =>
  Object.fromEntries(FIELD_GROUPS[group].map(name => [name, values[name]]));

/**
 * Three-way merge of the form's `values` with the server's `storedPlan`, against `values.basePlans`.
 * Each field group and each need comes from the side that changed it, or else from `resolutions`.
 */
export function mergeValues(
  values: PlanValues,
  storedPlan: EventPlan,
  locale: string,
  resolutions: Resolutions = {},
): { merged: PlanValues; conflicts?: never } | { merged?: never; conflicts: Conflicts } {
  const formatPlan = (plan: EventPlan) => withPlan({ ...values, needs: [] }, plan, locale);
  const basePlans = values.basePlans ?? [];
  const bases = basePlans.map(formatPlan);
  const sides = { local: values, remote: formatPlan(storedPlan) };
  // Parsing and formatting makes "1,200" compare equal to "1200".
  const parsed = v.safeParse(
    planSchema(values, locale, () => []),
    values,
  );
  const normalizedValues = parsed.success ? formatPlan(parsed.output) : values;

  const isChangedRemotely = (select: Selector) =>
    !bases.some(base => isEqual(select(base), select(sides.remote)));

  function chooseSide(select: Selector): Side | undefined {
    const local = select(normalizedValues);
    if (isEqual(local, select(sides.remote)) || !isChangedRemotely(select)) return 'local';
    if (bases.length > 0 && bases.every(base => isEqual(select(base), local))) return 'remote';
    return undefined;
  }

  const groups = Object.keys(FIELD_GROUPS) as FieldGroup[];
  const needKeys = [...new Set([...values.needs, ...storedPlan.needs].map(({ key }) => key))];
  const hasRemoteChange =
    groups.some(group => isChangedRemotely(version => pickGroup(version, group))) ||
    needKeys.some(needKey => isChangedRemotely(version => findNeed(version, needKey)));

  const merged: PlanValues = {
    ...values,
    needs: [],
    basePlans: [storedPlan, ...(hasRemoteChange ? [] : listPendingSaves(basePlans, storedPlan))],
  };
  const conflicts: Conflicts = { ...sides, groups: [], needKeys: [] };
  for (const group of groups) {
    const side = chooseSide(version => pickGroup(version, group)) ?? resolutions[group];
    if (side) Object.assign(merged, pickGroup(sides[side], group));
    else conflicts.groups.push(group);
  }
  for (const needKey of needKeys) {
    const side = chooseSide(version => findNeed(version, needKey)) ?? resolutions[needKey];
    const need = side && findNeed(sides[side], needKey);
    if (need) merged.needs.push(need);
    if (!side) conflicts.needKeys.push(needKey);
  }
  return conflicts.groups.length + conflicts.needKeys.length > 0 ? { conflicts } : { merged };
}

/**
 * The device's saves in `basePlans` that may still arrive after `storedPlan`. An event and its needs
 * come in separate snapshots, so `storedPlan` can combine two of `basePlans` and equal neither.
 */
function listPendingSaves(basePlans: EventPlan[], storedPlan: EventPlan): EventPlan[] {
  const saves = basePlans.slice(1);
  const arrivedIndex = saves.findIndex(plan => isEqual(normalizePlan(plan), storedPlan));
  return arrivedIndex >= 0 ? saves.slice(arrivedIndex + 1) : saves;
}
