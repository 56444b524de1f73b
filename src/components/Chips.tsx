import { Pressable, ScrollView, Text, View } from 'react-native';
import { COUNT_LIMIT } from '../services/api/sources';
import { themedStyles, usePalette } from '../theme/scheme';
import { createTextStyle } from '../theme/styles';
import type { IconName } from '../theme/symbols';
import { PRESSED, RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { renderGlyph } from './Icon';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  count?: number;
  /** The count is only a lower bound. */
  orMore?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  count,
  orMore,
  icon,
}: ChipProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && PRESSED]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && renderGlyph(icon, selected ? palette.onFill : palette.primary, 18)}
        <Text style={selected ? styles.selectedLabel : styles.label}>{label}</Text>
        {count !== undefined && (
          <Text style={[styles.count, selected && styles.selectedCount]}>
            {count < COUNT_LIMIT ? `${count}${orMore ? '+' : ''}` : `${COUNT_LIMIT - 1}+`}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export type Choice<Value> = Pick<ChipProps, 'label' | 'count' | 'orMore' | 'icon'> & {
  value: Value;
};

interface ChipGroupProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** One line that scrolls from edge to edge of the page, as filters do. Otherwise the chips wrap. */
  scrolls?: boolean;
}

/** One choice among chips. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  scrolls,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrolls ? styles.line : styles.wrapped]}
    >
      {choices.map(({ value: choice, ...chip }) => (
        <Chip
          {...chip}
          key={String(choice)}
          role="radio"
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  label: createTextStyle(palette.text, 'small', 'medium'),
  selectedLabel: createTextStyle(palette.onFill, 'small', 'medium'),
  selectedCount: { color: palette.primary },
  count: {
    ...createTextStyle(palette.quiet, 'caption', 'semibold'),
    textAlign: 'center',
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  group: { flexDirection: 'row', columnGap: SPACE.s },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: SPACE.l },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.l },
}));
