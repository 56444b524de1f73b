import { memo, useState } from 'react';
import { Pressable } from 'react-native';
import type { Message } from '../../../domain/model/chat';
import { Chip } from '../../components/Chips';
import { Column, Row } from '../../components/Layout';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { PRESSED } from '../../theme/tokens';
import { SentBubble } from './Bubble';

interface Props {
  message: Message;
  /** The sender's name. */
  name: string;
  onReport(messageId: string): void;
}

/** A tap offers to report the message. A long press is left to the system, for copying. */
export const ReceivedMessage = memo(function ReceivedMessage({ message, name, onReport }: Props) {
  const t = useTranslator();
  const time = useFormat().instant(message.sentAt, 'time');
  const [offering, setOffering] = useState(false);

  function report() {
    setOffering(false);
    onReport(message.id);
  }

  return (
    <Column gap="none">
      <Pressable
        role="button"
        aria-label={`${name}, ${time}: ${message.text}`}
        aria-expanded={offering}
        onPress={() => setOffering(!offering)}
        style={({ pressed }) => pressed && PRESSED}
      >
        <SentBubble message={message} />
      </Pressable>
      {offering && (
        <Row>
          <Chip icon="flag-outline" label={t('safety.report.message')} onPress={report} />
        </Row>
      )}
    </Column>
  );
});
