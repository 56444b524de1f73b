import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useBoxStyles } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { PRESSED, SPACE } from '../../../theme/tokens';
import { describeConflicts } from './describeConflicts';
import type { Conflicts, Resolutions, Side } from './mergeValues';

const SIDES: Side[] = ['local', 'remote'];

interface Props {
  conflicts: Conflicts;
  onResolve(resolutions: Resolutions): void;
  onClose(): void;
}

export function ConflictSheet({ conflicts, onResolve, onClose }: Props) {
  const { t } = useTranslation();
  const rows = describeConflicts(conflicts, t, useFormat());
  const [resolutions, setResolutions] = useState<Resolutions>({});
  const isComplete = rows.every(({ id }) => resolutions[id]);
  const footer = (
    <Button
      label={t('events.conflict.apply')}
      disabledBecause={isComplete ? null : t('events.conflict.incomplete')}
      onPress={() => onResolve(resolutions)}
    />
  );
  return (
    <Sheet title={t('events.conflict.title')} footer={footer} onClose={onClose}>
      {rows.map(row => (
        <Column key={row.id} role="radiogroup" aria-label={row.label}>
          <Text weight="semibold">{row.label}</Text>
          {SIDES.map(side => (
            <VersionOption
              key={side}
              label={t(`events.conflict.sides.${side}`)}
              text={row[side]}
              isSelected={resolutions[row.id] === side}
              onPress={() => setResolutions({ ...resolutions, [row.id]: side })}
            />
          ))}
        </Column>
      ))}
    </Sheet>
  );
}

interface OptionProps {
  label: string;
  text: string;
  isSelected: boolean;
  onPress(): void;
}

function VersionOption({ label, text, isSelected, onPress }: OptionProps) {
  const { box, focused } = useBoxStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [box, styles.option, isSelected && focused, pressed && PRESSED]}
    >
      <Column gap="none" fill>
        <Text size="small" colour="quiet">
          {label}
        </Text>
        <Text>{text}</Text>
      </Column>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        colour={isSelected ? 'primary' : 'quiet'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: SPACE.s } });
