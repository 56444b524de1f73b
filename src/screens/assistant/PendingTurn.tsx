import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../store/network';
import { usePreferences } from '../../store/preferences';
import { usePalette } from '../../theme/scheme';
import { SPACE } from '../../theme/tokens';
import { Bubble } from '../chat/Bubble';
import { FailedMessage } from '../chat/FailedMessage';
import { removeTurn, requestReply, type Turn } from './conversation';

/** A message with no reply yet. It is sent on mount, and again when the connection returns. */
export function PendingTurn({ turn }: { turn: Turn }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useOnline();
  const language = usePreferences(state => state.language);
  const request = useAction(async () => {
    const reply = await requestReply(turn, language);
    AccessibilityInfo.announceForAccessibility(reply.text);
  });

  const sendRequest = useEffectEvent(() => void request.run());
  useEffect(() => {
    if (isOnline) sendRequest();
  }, [isOnline]);

  if (!isOnline) return <Bubble look="mine" text={turn.message} note={t('chat.unsent.waiting')} />;
  if (request.refusal)
    return (
      <FailedMessage
        text={turn.message}
        refusal={request.refusal}
        onRetry={request.run}
        onDiscard={() => removeTurn(turn.id)}
      />
    );
  return (
    <>
      <Bubble look="mine" text={turn.message} />
      <ActivityIndicator
        aria-label={t('assistant.replying')}
        color={palette.primary}
        style={styles.spinner}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'flex-start', margin: SPACE.m },
});
