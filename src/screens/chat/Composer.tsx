import { useTranslation } from 'react-i18next';
import { MESSAGE_MAX } from '../../../domain/actions/chat';
import { TextBox } from '../../components/form/TextField';
import { IconButton } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useFormat } from '../../hooks/useFormat';
import { useComposer } from './useComposer';

export function Composer({ bidId }: { bidId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { typed, type, fault, ready, send } = useComposer(bidId);
  return (
    <Row gap="xs">
      <Column fill>
        <TextBox
          label={t('chat.composer.label')}
          hideLabel
          placeholder={t('chat.composer.placeholder')}
          multiline
          lines={1}
          max={MESSAGE_MAX}
          value={typed}
          onChange={type}
          error={fault && format.refusal(fault)}
        />
      </Column>
      <IconButton
        icon="send"
        colour="primary"
        label={t('chat.composer.send')}
        disabled={!ready}
        onPress={send}
      />
    </Row>
  );
}
