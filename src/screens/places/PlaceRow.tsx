import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { IconDisc } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/scheme';
import type { IconName } from '../../theme/symbols';
import { CONTROL_HEIGHT, PRESSED, SPACE } from '../../theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  busy?: boolean;
  onPress(): void;
}

/** Something to tap that places the pin. */
export function PlaceRow({ icon, title, subtitle, busy, onPress }: Props) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      <IconDisc name={icon} />
      <Column gap="none" fill>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text size="small" colour="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {busy && <ActivityIndicator aria-hidden color={palette.primary} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.s,
  },
});
