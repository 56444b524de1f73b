import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { offsetAt, venueTimeToInstant } from '../../../../domain/time';
import { zoneLabel } from '../../../../domain/timeText';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { PlaceField } from '../../../components/form/PlaceField';
import { endAfterMove, type PlanControl } from './planForm';
import type { PlanForm } from './usePlanForm';

export function WhenAndWhereCard({ form }: Pick<PlanForm, 'form'>) {
  const { t } = useTranslation();
  const { control } = form;
  useEndFollowsStart(form);
  return (
    <Card title={t('events.editor.whereAndWhen')}>
      <PlaceField
        control={control}
        name="place"
        label={t('events.fields.place')}
        placeholder={t('events.editor.choosePlace')}
      />
      <DateTimeField control={control} name="startAt" label={t('events.fields.startAt')} />
      <DateTimeField control={control} name="endAt" label={t('events.fields.endAt')} />
      <VenueZone control={control} />
    </Card>
  );
}

function useEndFollowsStart({ watch, getValues, setValue, getFieldState }: PlanForm['form']) {
  useEffect(() => {
    let lastStart = getValues('startAt');
    return watch((_, { name }) => {
      const { startAt, endAt } = getValues();
      const before = lastStart;
      lastStart = startAt;
      if (name !== 'startAt' || startAt === before) return;
      setValue('endAt', endAfterMove(endAt, before, startAt), {
        shouldValidate: getFieldState('endAt').invalid,
      });
    }).unsubscribe;
  }, [watch, getValues, setValue, getFieldState]);
}

function VenueZone({ control }: { control: PlanControl }) {
  const { t } = useTranslation();
  const [place, startAt] = useWatch({ control, name: ['place', 'startAt'] });
  const start = place && venueTimeToInstant(startAt, place.timeZone);
  const text =
    place && start?.ok
      ? t('events.editor.venueZone', {
          city: place.city,
          zone: zoneLabel(offsetAt(start.epochMs, place.timeZone)),
        })
      : t('events.editor.venueTime');
  return (
    <Fact icon="web-clock" tone="quiet">
      {text}
    </Fact>
  );
}
