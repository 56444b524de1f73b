import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { ClockPickerProps } from '../../src/services/Device';
import { usePalette, useScheme } from '../../src/theme/scheme';
import { FONTS, RADIUS, SPACE } from '../../src/theme/tokens';

export function BrowserClockPicker({ part, value, title, onPick, onCancel }: ClockPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [parts, setParts] = useState({ date: value.slice(0, 10), time: value.slice(11) });
  const style = {
    font: `18px ${FONTS.regular}`,
    padding: SPACE.l,
    border: `1.5px solid ${palette.primary}`,
    borderRadius: RADIUS.card,
    background: palette.card,
    color: palette.text,
    colorScheme: useScheme(),
  };
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          disabledBecause={parts[part] ? null : t('refusals.required')}
          onPress={() => onPick(`${parts.date}T${parts.time}`)}
        />
      }
    >
      <input
        type={part}
        aria-label={title}
        max={part === 'date' ? '2099-12-31' : undefined}
        value={parts[part]}
        onChange={({ target }) => setParts({ ...parts, [part]: target.value })}
        style={style}
      />
    </Sheet>
  );
}
