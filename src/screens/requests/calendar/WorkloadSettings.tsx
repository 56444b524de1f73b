import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { capacityLimit } from '../../../../domain/actions/bids';
import { typedCount } from '../../../../domain/typed';
import { ActionButton } from '../../../components/ActionButton';
import { TextField } from '../../../components/form/TextField';
import { MenuGroup, MenuRow, SwitchRow } from '../../../components/Menu';
import { RefusalNotice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useSchemaForm, useSubmit } from '../../../hooks/useSchemaForm';
import { setCapacity, setPaused } from '../../../services/api/providerSettings';

export function WorkloadSettings({
  paused,
  capacity,
}: {
  paused: boolean;
  capacity: number | null;
}) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [wanted, setWanted] = useState(paused);
  const pause = useAction((value: boolean) => {
    setWanted(value);
    return setPaused({ paused: value });
  });
  return (
    <MenuGroup caption={t('calendar.availability')}>
      <SwitchRow
        icon="pause-circle-outline"
        title={t('calendar.pause')}
        subtitle={t('calendar.pauseHelp')}
        value={pause.busy ? wanted : paused}
        onChange={pause.run}
      />
      <RefusalNotice refusal={pause.refusal} onRetry={() => pause.run(wanted)} />
      <MenuRow
        icon="layers-outline"
        title={t('calendar.capacity.title')}
        subtitle={
          capacity === null
            ? t('calendar.capacity.none')
            : t('calendar.capacity.upTo', { count: capacity })
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && <CapacitySheet capacity={capacity} onClose={() => setChoosing(false)} />}
    </MenuGroup>
  );
}

function CapacitySheet({ capacity, onClose }: { capacity: number | null; onClose(): void }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    initial: { unlimited: capacity === null, capacity: String(capacity ?? 1) },
    schema: values =>
      v.object({
        capacity: values.unlimited ? v.fallback(v.null(), null) : typedCount(capacityLimit),
      }),
  });
  const unlimited = useWatch({ control: form.control, name: 'unlimited' });
  const save = useSubmit(form, async input => {
    await setCapacity(input);
    onClose();
  });
  return (
    <Sheet
      title={t('calendar.capacity.title')}
      onClose={onClose}
      footer={<ActionButton label={t('common.save')} action={save} />}
    >
      <Text size="small" colour="quiet">
        {t('calendar.capacity.help')}
      </Text>
      <SwitchRow
        icon="infinity"
        title={t('calendar.capacity.none')}
        value={unlimited}
        onChange={value => form.setValue('unlimited', value)}
      />
      {!unlimited && (
        <TextField
          control={form.control}
          name="capacity"
          label={t('calendar.capacity.field')}
          inputMode="numeric"
        />
      )}
    </Sheet>
  );
}
