import { useEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../store/toast';
import { themedStyles } from '../theme/scheme';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_FOR = 4_000;
/** Toasts start below the header, so they never cover Back or the bell. */
const HEADER_HEIGHT = 64;
const LOOKS = {
  done: { name: 'check-circle', colour: 'success' },
  failed: { name: 'alert-circle', colour: 'error' },
  news: { name: 'bell-ring', colour: 'primary' },
} as const;

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast(state => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const open = () => {
    hideToast();
    toast.onPress?.();
  };
  return (
    <Pressable
      role="status"
      onPress={open}
      style={[styles.toast, !toast.onPress && styles.inert, { top: top + HEADER_HEIGHT }]}
    >
      <Icon size={24} {...LOOKS[toast.kind ?? 'done']} />
      <Text size="small" weight="medium" fill>
        {toast.text}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles(palette => ({
  toast: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: CONTROL_HEIGHT,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  },
  inert: { pointerEvents: 'none' },
}));
