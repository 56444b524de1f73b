import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles } from '../../theme/scheme';
import { PRESSED, SPACE, TOUCH_TARGET } from '../../theme/tokens';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A bar under the header that switches between the lists of one tab. */
export function Segments<Value extends string>({ label, choices, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.segment, chosen && styles.chosen, pressed && PRESSED]}
          >
            <Text weight="semibold" colour={chosen ? 'primary' : 'quiet'} centred>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: palette.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.s,
    borderBottomWidth: 2,
    borderColor: palette.border,
  },
  chosen: { borderColor: palette.primary },
}));
