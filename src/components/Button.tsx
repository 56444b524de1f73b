import { createButton } from '@gluestack-ui/button';
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from 'react-native';
import { useTranslator } from '../hooks/useTranslator';
import { useOnline } from '../store/network';
import { usePalette } from '../theme/scheme';
import { createTextStyle, getFillStyle, memoizeStyle } from '../theme/styles';
import type { IconName } from '../theme/symbols';
import { CONTROL_HEIGHT, PRESSED, RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'filled' | 'outlined' | 'plain';
  destructive?: boolean;
  icon?: IconName;
  busy?: boolean;
  /** Disables the button and says why beneath it. */
  disabledBecause?: string | null;
  /** Disables the button with "You're offline" when there is no connection. */
  needsConnection?: boolean;
  /** For buttons that share a row. They divide it, and wrap when it is too narrow. */
  compact?: boolean;
}

// The themed Button would make Home evaluate gluestack's `styled` and all of react-native-svg.
const GluestackButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

export function Button({
  label,
  onPress,
  kind = 'filled',
  destructive,
  icon,
  busy,
  disabledBecause,
  needsConnection,
  compact,
}: Props) {
  const t = useTranslator();
  const palette = usePalette();
  const online = useOnline();
  const reason = needsConnection && !online ? t('refusals.offline') : disabledBecause;
  const tone = reason ? 'border' : destructive ? 'error' : 'primary';
  const ink = reason ? 'quiet' : kind === 'filled' ? 'onFill' : tone;
  const kindStyles = {
    filled: getFillStyle(palette[tone]),
    outlined: [getOutlineStyle(palette[tone]), getFillStyle(palette.card)],
    plain: styles.low,
  };
  // List rows hold several compact buttons each, and gluestack's are slower to mount.
  const Base = compact ? Pressable : GluestackButton;

  return (
    <View style={[styles.frame, compact && styles.sharing]}>
      <Base
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={Boolean(reason) || busy}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.button,
          compact && styles.low,
          kindStyles[kind],
          pressed && PRESSED,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[ink]} />
        ) : (
          icon && <Icon name={icon} colour={ink} />
        )}
        <Text style={getLabelStyle(palette[ink], compact ? 'small' : 'body', 'semibold')}>
          {label}
        </Text>
      </Base>
      {reason ? <Text style={getLabelStyle(palette.quiet, 'caption')}>{reason}</Text> : null}
    </View>
  );
}

const getLabelStyle = memoizeStyle((...text: Parameters<typeof createTextStyle>) => ({
  ...createTextStyle(...text),
  textAlign: 'center',
}));
const getOutlineStyle = memoizeStyle((borderColor: string) => ({ borderColor, borderWidth: 1.5 }));

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs, maxWidth: '100%' },
  sharing: { flexGrow: 1, alignSelf: 'flex-start' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  low: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.m },
});
