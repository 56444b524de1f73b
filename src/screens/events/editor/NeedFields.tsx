import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVENT_LIMITS, type EventPlan } from '../../../../domain/actions/events';
import type { Need } from '../../../../domain/model/events';
import type { Category } from '../../../../domain/roles';
import { Field, useField } from '../../../components/form/Field';
import { AmountField, TextField } from '../../../components/form/TextField';
import { IconButton, IconDisc } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { CATEGORY_ICONS } from '../../../theme/symbols';
import { CategorySheet } from './CategorySheet';
import type { PlanControl, PlanValues } from './planForm';

interface Props {
  control: PlanControl;
  index: number;
  /** The need as it was published, if it has been. */
  stored?: Need;
  onRemove(): void;
}

export function NeedFields({ control, index, stored, onRemove }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const currency = useWatch({ control, name: 'currency' });
  const category = useField<PlanValues, Category, EventPlan>({
    control,
    name: `needs.${index}.category`,
  });
  const name = t(`common.categories.${category.value}`);
  const booked = stored?.status === 'filled';
  const standing = booked
    ? t('events.editor.needBooked')
    : stored?.hasBids
      ? t('events.editor.needHasBids')
      : undefined;

  return (
    <Column gap="m" role="group" aria-label={name}>
      <Field hint={standing} error={category.error}>
        <Row gap="none">
          <Row gap="m" fill>
            <IconDisc name={CATEGORY_ICONS[category.value]} />
            <Text weight="semibold" fill>
              {name}
            </Text>
          </Row>
          {!(stored?.hasBids && stored.category === category.value) && (
            <IconButton
              icon="swap-horizontal"
              colour="quiet"
              label={t('events.editor.changeCategory', { category: name })}
              onPress={() => setChoosing(true)}
            />
          )}
          {!booked && (
            <IconButton
              icon="delete-outline"
              colour="quiet"
              label={t('events.editor.removeNeed', { category: name })}
              onPress={onRemove}
            />
          )}
        </Row>
      </Field>
      <TextField
        control={control}
        name={`needs.${index}.note`}
        label={t('events.fields.note')}
        placeholder={t('events.editor.noteExample')}
        multiline
        lines={2}
        max={EVENT_LIMITS.note}
      />
      <AmountField
        control={control}
        name={`needs.${index}.budgetCap`}
        label={t('events.fields.budgetCap')}
        hint={t('events.editor.capHint')}
        currency={currency}
      />
      {choosing && (
        <CategorySheet onChoose={category.onChange} onClose={() => setChoosing(false)} />
      )}
    </Column>
  );
}
