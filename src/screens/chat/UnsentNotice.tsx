import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { isRefused, type Parcel } from '../../store/outbox';

/** Leads to messages that are still on this phone, since their thread may not be listed yet. */
export function UnsentNotice({ parcels }: { parcels: Parcel<'sendMessage'>[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first] = parcels;
  if (!first) return null;
  const refused = isRefused(first);
  return (
    <Notice
      tone={refused ? 'error' : 'primary'}
      text={t(refused ? 'chat.list.refused' : 'chat.list.waiting', { count: parcels.length })}
    >
      <Button
        kind="outlined"
        label={t('chat.open')}
        onPress={() => navigation.navigate('Chat', { bidId: first.input.bidId })}
      />
    </Notice>
  );
}
