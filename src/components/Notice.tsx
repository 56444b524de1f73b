import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Refusal } from '../../domain/refusals';
import { useFormat } from '../hooks/useFormat';
import { useServices } from '../hooks/useServices';
import { useTranslator } from '../hooks/useTranslator';
import { usePalette } from '../theme/scheme';
import type { IconName } from '../theme/symbols';
import { RADIUS, SPACE, tintOf } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

interface Props {
  text: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted message within a page or a card. */
export function Notice({ text, title, tone = 'primary', icon = ICONS[tone], children }: Props) {
  const backgroundColor = tintOf(usePalette()[tone]);
  // VoiceOver and TalkBack do not read an element aloud because of its alert role.
  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(text);
  }, [tone, text]);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Row top>
        <Icon name={icon} colour={tone} />
        <Column gap="xs" fill>
          {title ? (
            <Text size="small" weight="semibold">
              {title}
            </Text>
          ) : null}
          <Text size="small">{text}</Text>
        </Column>
      </Row>
      {children}
    </View>
  );
}

/** Why something failed, with the way forward. It shows nothing while there is no refusal. */
export function RefusalNotice({ refusal, onRetry }: { refusal: Refusal | null; onRetry?(): void }) {
  const t = useTranslator();
  const format = useFormat();
  const { device } = useServices();
  if (!refusal) return null;
  const denied = refusal.code === 'photos_denied' || refusal.code === 'location_denied';
  return (
    <Notice tone="error" text={format.refusal(refusal)}>
      {denied ? (
        <Button
          kind="outlined"
          label={t('common.openSystemSettings')}
          onPress={device.openSystemSettings}
        />
      ) : (
        onRetry && <Button kind="outlined" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m, gap: SPACE.s, borderRadius: RADIUS.card },
});
