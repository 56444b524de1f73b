import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { ASSISTANT_MESSAGE_MAX } from '../../../domain/actions/assistant';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/params';
import { SPACE } from '../../theme/tokens';
import { Composer } from '../chat/Composer';
import { AnsweredTurn } from './AnsweredTurn';
import { ClearChatButton } from './ClearChatButton';
import { addTurn, useTurns, type Turn } from './conversation';
import { PendingTurn } from './PendingTurn';
import { SuggestedQuestions } from './SuggestedQuestions';

export function Assistant({ navigation }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const turns = useTurns();
  const hasTurns = turns.length > 0;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => hasTurns && <ClearChatButton /> });
  }, [navigation, hasTurns]);

  const composer = (
    <Composer
      storageKey="assistant/message"
      maxLength={ASSISTANT_MESSAGE_MAX}
      placeholder={t('assistant.placeholder')}
      isSendDisabled={turns.some(({ reply }) => !reply)}
      onSend={addTurn}
    />
  );
  return (
    <Screen fixed={hasTurns} footer={composer}>
      {hasTurns ? <TurnList turns={turns} /> : <SuggestedQuestions />}
    </Screen>
  );
}

/** A turn remounts when its reply arrives, so each of its states has its own first layout. */
const getTurnKey = ({ id, reply }: Turn) => (reply ? id : `${id}/pending`);

function TurnList({ turns }: { turns: Turn[] }) {
  const scrollView = useRef<ScrollView>(null);
  const scrolledKey = useRef('');

  // A reply can be taller than the screen, so the list scrolls to the start of the latest turn.
  function scrollToTurn(turn: Turn, { nativeEvent }: LayoutChangeEvent) {
    if (turn.id !== turns.at(-1)?.id || scrolledKey.current === getTurnKey(turn)) return;
    scrolledKey.current = getTurnKey(turn);
    const y = nativeEvent.layout.y - SPACE.l;
    // The native content size is updated after `onLayout`, and limits the scroll offset.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: false }));
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {turns.map((turn, index) => (
        <Column key={getTurnKey(turn)} onLayout={event => scrollToTurn(turn, event)}>
          {turn.reply ? (
            <AnsweredTurn turn={turn} reply={turn.reply} isLatest={index === turns.length - 1} />
          ) : (
            <PendingTurn turn={turn} />
          )}
        </Column>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.l, gap: SPACE.l },
});
