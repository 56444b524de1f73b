import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/scheme';
import { SPACE } from '../theme/tokens';
import { ScreenModal } from './ScreenModal';

interface Props {
  label: string;
  position: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** Dims the screen while it is mounted. A tap outside or Android's back closes it and nothing else. */
export function Overlay({ label, position, onClose, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const frame = {
    flex: 1,
    justifyContent: position,
    paddingTop: top + SPACE.l,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: usePalette().scrim,
  };
  return (
    <ScreenModal aria-label={label} transparent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={frame} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}
