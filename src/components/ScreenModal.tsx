import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, type ModalProps } from 'react-native';

const InsideModalContext = createContext(false);

/** A native modal that belongs to a screen. It is open while it is mounted. */
export function ScreenModal({ children, ...props }: ModalProps) {
  const isNested = useContext(InsideModalContext);
  // Android dismisses the dialog of a covered screen, and reopens it only when a prop changes.
  const isVisible = useIsFocused() || Platform.OS !== 'android';

  // A KeyboardAvoidingView that mounts under an open keyboard does not move out of its way.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      {...props}
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      // iOS ignores the dismissal of a modal while a modal inside it is still animating.
      animationType={isNested && Platform.OS === 'ios' ? 'none' : 'fade'}
    >
      <InsideModalContext value>{children}</InsideModalContext>
    </Modal>
  );
}
