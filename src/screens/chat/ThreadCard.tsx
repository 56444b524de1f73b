import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Thread } from '../../../domain/model/chat';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';

interface Props {
  thread: Thread;
  when: string;
}

export const ThreadCard = memo(function ThreadCard({ thread, when }: Props) {
  const t = useTranslator();
  const navigation = useNavigation();
  const format = useFormat();
  const { lastText: text, unreadCount: count } = thread;
  return (
    <ListCard
      title={format.name(thread.other)}
      subtitle={`${thread.eventTitle} · ${t(`common.categories.${thread.category}`)}`}
      leading={<Avatar person={thread.other} />}
      trailing={
        <Text size="caption" colour="quiet">
          {when}
        </Text>
      }
      onPress={() => navigation.navigate('Chat', { bidId: thread.engagementId })}
    >
      <Row>
        <Text
          size="small"
          weight={count > 0 ? 'semibold' : 'regular'}
          colour={count > 0 ? 'text' : 'quiet'}
          numberOfLines={2}
          fill
        >
          {thread.lastSenderId === thread.userId ? t('chat.list.mine', { text }) : text}
        </Text>
        {count > 0 && <Pill tone="primary" label={t('chat.unread', { count })} />}
      </Row>
    </ListCard>
  );
});
