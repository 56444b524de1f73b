import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { useMarked } from '../../hooks/useParcels';
import { messagesOn, threadOn } from '../../services/api/threads';
import { Bubble } from './Bubble';

const MESSAGES_SHOWN = 2;
const MAX_LINES_PER_MESSAGE = 4;

/** The end of a chat on a card, with the way into it. */
export function ThreadPreview({ bidId }: { bidId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const format = useFormat();
  const messages = useLive(messagesOn(bidId).first(MESSAGES_SHOWN)).data ?? [];
  const count = useMarked('threads', useLive(threadOn(bidId, me.id)).data)?.[0]?.unreadCount ?? 0;
  return (
    <Card
      title={t('chat.title')}
      aside={count > 0 && <Pill tone="primary" label={t('chat.unread', { count })} />}
    >
      {[...messages].reverse().map(({ id, senderId, text, sentAt }) => (
        <Bubble
          key={id}
          look={senderId === me.id ? 'mine' : 'theirs'}
          text={text}
          numberOfLines={MAX_LINES_PER_MESSAGE}
          note={format.moment(sentAt)}
        />
      ))}
      <Button
        kind="outlined"
        icon="message-text-outline"
        label={t(messages.length > 0 ? 'chat.open' : 'chat.start')}
        onPress={() => navigation.navigate('Chat', { bidId })}
      />
    </Card>
  );
}
