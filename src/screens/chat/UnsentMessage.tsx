import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chips';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../store/network';
import { discardParcel, isRefused, retryParcel, type Parcel } from '../../store/outbox';
import { Bubble } from './Bubble';

/** A message that is still in the outbox: on its way, waiting for a connection, or failed. */
export function UnsentMessage({ parcel }: { parcel: Parcel<'sendMessage'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { input, refusal } = parcel;
  const refused = isRefused(parcel);
  if (!refusal || !(refused || online)) {
    const note = t(online ? 'chat.unsent.sending' : 'chat.unsent.waiting');
    return <Bubble look="mine" text={input.text} note={note} />;
  }
  return (
    <Column gap="xs">
      <Bubble look="refused" text={input.text} note={t('chat.unsent.failed')} />
      <Text role="alert" size="small" colour="error" style={styles.reason}>
        {format.refusal(refusal)}
      </Text>
      <Row wrap style={styles.choices}>
        {/* Any other may have arrived already, so discarding it would promise too much. */}
        {refused && (
          <Chip
            icon="delete-outline"
            label={t('chat.unsent.discard')}
            onPress={() => discardParcel(parcel)}
          />
        )}
        <Chip icon="refresh" label={t('common.retry')} onPress={() => retryParcel(parcel)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'right' },
  choices: { justifyContent: 'flex-end' },
});
