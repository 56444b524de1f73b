import { Button as ButtonBase } from '@gluestack-ui/themed/build/components/Button';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useTranslator } from '../hooks/useTranslator';
import { useOnline } from '../store/network';
import { mapStyles, themedStyles, usePalette } from '../theme/scheme';
import type { IconName } from '../theme/symbols';
import { CONTROL_HEIGHT, PRESSED, RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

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

const WHEN_PRESSED = { ':active': PRESSED };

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
  const kindStyles = { filled: useFills()[tone], outlined: useOutlines()[tone], plain: styles.low };
  const style = [styles.button, compact && styles.low, kindStyles[kind]];
  const disabled = Boolean(reason) || busy;
  const baseProps = { 'aria-label': label, 'aria-busy': busy, onPress: () => onPress() };
  const content = (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} />
      )}
      <Text weight="semibold" size={compact ? 'small' : 'body'} colour={ink} centred>
        {label}
      </Text>
    </>
  );

  return (
    <View style={[styles.frame, compact && styles.sharing]}>
      {compact ? (
        // List rows hold several compact buttons each, and gluestack's are slow to mount.
        <Pressable
          {...baseProps}
          role="button"
          disabled={disabled}
          style={({ pressed }) => [style, pressed && PRESSED]}
        >
          {content}
        </Pressable>
      ) : (
        <ButtonBase
          {...baseProps}
          isDisabled={disabled}
          sx={WHEN_PRESSED}
          style={StyleSheet.flatten(style)}
        >
          {content}
        </ButtonBase>
      )}
      {reason ? (
        <Text size="caption" colour="quiet" centred>
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const useFills = themedStyles(palette =>
  mapStyles(palette, backgroundColor => ({ backgroundColor })),
);
const useOutlines = themedStyles(palette =>
  mapStyles(palette, borderColor => ({
    borderColor,
    borderWidth: 1.5,
    backgroundColor: palette.card,
  })),
);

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
