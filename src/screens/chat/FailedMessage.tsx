import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Refusal } from '../../../domain/refusals';
import { Chip } from '../../components/Chips';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { Bubble } from './Bubble';

interface Props {
  text: string;
  refusal: Refusal;
  onRetry(): void;
  onDiscard?(): void;
}

export function FailedMessage({ text, refusal, onRetry, onDiscard }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="xs">
      <Bubble look="refused" text={text} note={t('chat.unsent.failed')} />
      <Text role="alert" size="small" colour="error" style={styles.reason}>
        {format.refusal(refusal)}
      </Text>
      <Row wrap style={styles.actions}>
        {onDiscard && (
          <Chip icon="delete-outline" label={t('chat.unsent.discard')} onPress={onDiscard} />
        )}
        <Chip icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'right' },
  actions: { justifyContent: 'flex-end' },
});
