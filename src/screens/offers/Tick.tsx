import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { renderGlyph } from '../../components/Icon';
import { usePalette } from '../../theme/scheme';
import { PRESSED, SPACE, TOUCH_TARGET } from '../../theme/tokens';

interface Props {
  ticked: boolean;
  disabled?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A check box with whatever it chooses beside it. */
export function Tick({ ticked, disabled, onPress, children }: Props) {
  const color = usePalette()[ticked ? 'primary' : 'quiet'];
  const blank = disabled ? 'minus-box-outline' : 'checkbox-blank-outline';
  return (
    <Pressable
      role="checkbox"
      aria-checked={ticked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tick, pressed && PRESSED]}
    >
      {renderGlyph(ticked ? 'checkbox-marked' : blank, color, 24)}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tick: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: TOUCH_TARGET },
});
