import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MESSAGE_MAX } from '../../../domain/actions/chat';
import type { Person } from '../../../domain/model/people';
import { Notice } from '../../components/Notice';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { Loaded, Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { bidById } from '../../services/api/bids';
import { newId } from '../../services/api/call';
import { post } from '../../store/outbox';
import { ChatTitle } from './ChatTitle';
import { Composer } from './Composer';
import { Subject } from './Subject';
import { Transcript } from './Transcript';

export function Chat({ navigation, route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { bidId } = route.params;
  const me = useMe();
  const format = useFormat();
  const live = useLive(bidById(bidId));
  const otherSide = live.data?.ownerId === me.id ? 'provider' : 'organizer';
  const other = live.data?.[otherSide];

  useLayoutEffect(() => {
    if (!other) return;
    navigation.setOptions({
      title: format.name(other),
      headerTitle: () => <ChatTitle person={other} />,
      headerRight: () => <SafetyButton person={other} />,
    });
  }, [navigation, format, other]);

  function sendMessage(text: string) {
    void post({ action: 'sendMessage', input: { bidId, messageId: newId(), text } });
  }

  function renderFooter({ id, deleted }: Person) {
    if (deleted) return <Notice text={t('refusals.recipient_gone')} />;
    if (me.blockedIds.includes(id)) return <Notice text={t('chat.blocked')} />;
    return (
      <Composer
        storageKey={`chat/${bidId}`}
        maxLength={MESSAGE_MAX}
        placeholder={t('chat.composer.placeholder')}
        onSend={sendMessage}
      />
    );
  }

  return (
    <Loaded live={live} gone={{ title: t('chat.gone.title'), help: t('chat.gone.help') }}>
      {bid => (
        <Screen key={bidId} fixed footer={renderFooter(bid[otherSide])}>
          <Subject bid={bid} />
          <Transcript bidId={bidId} other={bid[otherSide]} />
        </Screen>
      )}
    </Loaded>
  );
}
