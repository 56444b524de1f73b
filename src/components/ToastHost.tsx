import { useEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../store/toast';
import { themedStyles, usePalette } from '../theme/scheme';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4_000;
/** Toasts start below the header, so they never cover Back or the bell. */
const HEADER_HEIGHT = 64;
const VARIANTS = {
  done: { icon: 'check-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
  news: { icon: 'bell-ring', tone: 'primary' },
} as const;

export function ToastHost() {
  const styles = useStyles();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const toast = useToast(state => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, tone } = VARIANTS[toast.kind ?? 'done'];
  const handlePress = () => {
    hideToast();
    toast.onPress?.();
  };
  return (
    <Pressable
      role="status"
      onPress={handlePress}
      style={[
        styles.toast,
        !toast.onPress && styles.inert,
        { top: top + HEADER_HEIGHT, backgroundColor: palette[tone] },
      ]}
    >
      <Icon name={icon} size={24} colour="onFill" />
      <Text size="small" weight="semibold" colour="onFill" fill>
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
    boxShadow: `0 6px 20px ${palette.shadow}`,
  },
  inert: { pointerEvents: 'none' },
}));
