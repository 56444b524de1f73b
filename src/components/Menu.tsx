import { Switch } from '@gluestack-ui/themed/build/components/Switch';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/scheme';
import type { IconName } from '../theme/symbols';
import { CONTROL_HEIGHT, PRESSED, SPACE } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export function Caption({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="caption"
      weight="semibold"
      colour="quiet"
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

/** Rows on a card, under a caption. */
export function MenuGroup({ caption, children }: { caption?: string; children: ReactNode }) {
  return (
    <Column>
      {caption ? <Caption>{caption}</Caption> : null}
      <Card style={styles.group}>{children}</Card>
    </Column>
  );
}

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  destructive?: boolean;
}

function RowContent({ icon, title, subtitle, destructive }: RowProps) {
  return (
    <>
      <Icon name={icon} size={22} colour={destructive ? 'error' : 'primary'} />
      <Column gap="none" fill>
        <Text weight="medium" colour={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="small" colour="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

export function MenuRow({ onPress, ...row }: RowProps & { onPress?(): void }) {
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...row} />
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      <RowContent {...row} />
      <Icon name="chevron-right" size={24} />
    </Pressable>
  );
}

/** The whole row toggles, and the switch is what a screen reader finds. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange(value: boolean): void }) {
  const palette = usePalette();
  const thumb = { thumbColor: palette.onPhoto, activeThumbColor: palette.onPhoto };
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowContent {...row} />
      </Pressable>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={row.title}
        value={value}
        onToggle={onChange}
        trackColor={{ true: palette.primary, false: palette.quiet }}
        {...thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    textTransform: 'uppercase',
    letterSpacing: 0.6,
    marginTop: SPACE.xs,
    marginHorizontal: SPACE.xs,
  },
  group: { gap: 0, paddingVertical: SPACE.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.s,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACE.m,
  },
});
