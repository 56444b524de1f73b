import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { usePalette, useScheme } from '../../theme/scheme';
import type { ClockPickerProps } from '../Device';

// The pickers run in GMT, which has no clock changes, so the phone's own zone cannot shift a time.
const timeZoneName = 'GMT';
const dateOf = (wallClock: string) => new Date(`${wallClock}:00Z`);
const wallClockOf = (date: Date) => date.toISOString().slice(0, 16);

function AndroidDialog({ part, value, onPick, onCancel }: ClockPickerProps) {
  const end = useEffectEvent((date?: Date) => (date ? onPick(wallClockOf(date)) : onCancel()));
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: part,
      value: dateOf(value),
      timeZoneName,
      onValueChange: (_, date) => end(date),
      onDismiss: () => end(),
    });
    return () => void DateTimePickerAndroid.dismiss(part);
  }, [part, value]);
  return null;
}

function IosSheet({ part, value, title, onPick, onCancel }: ClockPickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => dateOf(value));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onPick(wallClockOf(date))} />}
    >
      <Column centred>
        <DateTimePicker
          accessibilityLabel={title}
          mode={part}
          display={part === 'date' ? 'inline' : 'spinner'}
          value={date}
          timeZoneName={timeZoneName}
          locale={useFormat().locale}
          themeVariant={useScheme()}
          accentColor={usePalette().primary}
          onValueChange={(_, picked) => setDate(picked)}
        />
      </Column>
    </Sheet>
  );
}

export const SystemClockPicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
