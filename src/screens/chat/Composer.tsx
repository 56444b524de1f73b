import { useTranslation } from 'react-i18next';
import { TextBox } from '../../components/form/TextField';
import { IconButton } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useFormat } from '../../hooks/useFormat';
import { useComposer } from './useComposer';

interface Props {
  storageKey: string;
  maxLength: number;
  placeholder: string;
  /** Disables the send button. The text stays editable. */
  isSendDisabled?: boolean;
  onSend(text: string): void;
}

export function Composer({ storageKey, maxLength, placeholder, isSendDisabled, onSend }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { text, setText, error, isValid, sendText } = useComposer(storageKey, maxLength, onSend);
  return (
    <Row gap="xs">
      <Column fill>
        <TextBox
          label={t('chat.composer.label')}
          hideLabel
          placeholder={placeholder}
          multiline
          lines={1}
          max={maxLength}
          value={text}
          onChange={setText}
          error={error && format.refusal(error)}
        />
      </Column>
      <IconButton
        icon="send"
        colour="primary"
        label={t('chat.composer.send')}
        disabled={!isValid || isSendDisabled}
        onPress={sendText}
      />
    </Row>
  );
}
