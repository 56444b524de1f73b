import type { TFunction } from 'i18next';
import { formatSpan } from '../../../../domain/timeText';
import type { Format } from '../../../hooks/useFormat';
import { findNeed, type Conflicts, type FieldGroup } from './mergeValues';
import { parseWallClock, type PlanValues } from './planForm';

const joinParts = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

/** One row for each of `conflicts`, with the text of its local and remote value. */
export function describeConflicts(conflicts: Conflicts, t: TFunction, { locale }: Format) {
  const { local, remote, groups, needKeys } = conflicts;

  function describeGroup(values: PlanValues, group: FieldGroup) {
    switch (group) {
      case 'place':
        return values.place?.formattedAddress ?? t('events.conflict.empty');
      case 'times': {
        const span = {
          startAt: parseWallClock(values.startAt),
          endAt: parseWallClock(values.endAt),
        };
        return formatSpan(span, 'UTC', locale, 'UTC');
      }
      case 'budget':
        return joinParts(values.budget || t('events.conflict.empty'), values.currency);
      case 'visibility':
        return joinParts(
          t(`events.visibility.${values.visibility}`),
          values.shareAddress && t('events.editor.shareAddress'),
        );
      default:
        return values[group] || t('events.conflict.empty');
    }
  }

  function describeNeed(values: PlanValues, needKey: string) {
    const need = findNeed(values, needKey);
    if (!need) return t('events.conflict.removed');
    return joinParts(
      t(`common.categories.${need.category}`),
      need.note,
      need.budgetCap && t('events.need.cap', { amount: `${need.budgetCap} ${values.currency}` }),
    );
  }

  return [
    ...groups.map(group => ({
      id: group,
      label: t(`events.fields.${group}`),
      local: describeGroup(local, group),
      remote: describeGroup(remote, group),
    })),
    ...needKeys.map(needKey => ({
      id: needKey,
      label: t('events.conflict.need'),
      local: describeNeed(local, needKey),
      remote: describeNeed(remote, needKey),
    })),
  ];
}
