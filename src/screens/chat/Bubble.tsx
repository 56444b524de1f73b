import { memo } from 'react';
import { View } from 'react-native';
import type { Message } from '../../../domain/model/chat';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles } from '../../theme/scheme';
import { RADIUS, SPACE } from '../../theme/tokens';

interface Props {
  look: 'mine' | 'theirs' | 'refused';
  text: string;
  /** When it was sent, or how sending stands. */
  note?: string;
  numberOfLines?: number;
}

export function Bubble({ look, text, note, numberOfLines }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, look !== 'theirs' && styles.outgoing, styles[look]]}>
      <Text
        // Android does not ellipsize selectable text.
        selectable={!numberOfLines}
        numberOfLines={numberOfLines}
        colour={look === 'mine' ? 'onFill' : 'text'}
      >
        {text}
      </Text>
      {note ? (
        <Text size="caption" colour={look === 'mine' ? 'onFill' : 'quiet'} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export const SentBubble = memo(function SentBubble({
  message,
  mine,
}: {
  message: Message;
  mine?: boolean;
}) {
  const time = useFormat().instant(message.sentAt, 'time');
  return <Bubble look={mine ? 'mine' : 'theirs'} text={message.text} note={time} />;
});

const useStyles = themedStyles(palette => ({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    backgroundColor: palette.card,
  },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACE.xs,
    borderColor: palette.border,
  },
  mine: { backgroundColor: palette.primary, borderColor: palette.primary },
  refused: { borderColor: palette.error },
  note: { alignSelf: 'flex-end' },
}));
