import { Fragment } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVENT_LIMITS } from '../../../../domain/actions/events';
import { needKeyOf, type Need } from '../../../../domain/model/events';
import { refusalOfRule } from '../../../../domain/refusals';
import type { Category } from '../../../../domain/roles';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { Divider } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { newId } from '../../../services/api/call';
import { AddNeedTile } from './AddNeedTile';
import { NeedFields } from './NeedFields';
import type { PlanForm } from './usePlanForm';

export function NeedsCard({ form, stored }: Pick<PlanForm, 'form'> & { stored: Need[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'needs' });
  const { errors } = useFormState({ control, name: 'needs' });
  const message = errors.needs?.message ?? errors.needs?.root?.message;
  const closedCount = stored.filter(({ status }) => status === 'closed').length;
  const full = fields.length + closedCount >= EVENT_LIMITS.needs;

  const add = (category: Category) =>
    append({ key: newId(), category, note: '', budgetCap: '' }, { shouldFocus: false });
  const drop = (key: string, index: number) => {
    remove(index);
    form.setValue('removedKeys', [...form.getValues('removedKeys'), key]);
  };

  return (
    <Card title={t('events.fields.needs')}>
      <Text size="small" colour="quiet">
        {t('events.editor.needsHelp')}
      </Text>
      {fields.map(({ id, key }, index) => (
        <Fragment key={id}>
          <NeedFields
            control={control}
            index={index}
            stored={stored.find(need => needKeyOf(need) === key)}
            onRemove={() => drop(key, index)}
          />
          <Divider />
        </Fragment>
      ))}
      <Field
        hint={full ? t('events.editor.needsFull', { limit: EVENT_LIMITS.needs }) : undefined}
        error={message && format.refusal(refusalOfRule(message))}
      >
        {!full && <AddNeedTile onAdd={add} />}
      </Field>
    </Card>
  );
}
