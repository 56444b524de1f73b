import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/scheme';
import { SPACE } from '../theme/tokens';

interface Props {
  label: string;
  position: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** Dims the screen while it is mounted. A tap outside or Android's back closes it and nothing else. */
export function Overlay({ label, position, onClose, children }: Props) {
  const { top } = useSafeAreaInsets();
  const frame = {
    flex: 1,
    justifyContent: position,
    paddingTop: top + SPACE.l,
    backgroundColor: usePalette().scrim,
  };
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={frame}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
