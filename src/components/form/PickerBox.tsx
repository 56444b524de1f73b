import { Keyboard, Pressable, StyleSheet } from 'react-native';
import type { IconName } from '../../theme/symbols';
import { PRESSED, SPACE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useBoxStyles } from './Field';

interface Props {
  label: string;
  icon: IconName;
  /** The chosen value, or the invitation to choose when `empty`. */
  text: string;
  empty?: boolean;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({ label, icon, text, empty, invalid, onPress }: Props) {
  const box = useBoxStyles();
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={open}
      style={({ pressed }) => [box.box, styles.picker, invalid && box.invalid, pressed && PRESSED]}
    >
      <Icon name={icon} colour="primary" />
      <Text colour={empty ? 'quiet' : 'text'}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACE.m },
});
