import { useTranslation } from 'react-i18next';
import { PHONE_CODE } from '../../../domain/actions/accounts';
import { MINUTE } from '../../../domain/time';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { Intro } from './Intro';
import { usePhoneCode } from './usePhoneCode';

export function CodeStep({ phone, onOtherNumber }: { phone: string; onOtherNumber(): void }) {
  const { t } = useTranslation();
  const { control, verify, resend, justSent } = usePhoneCode(phone);
  return (
    <Screen footer={<ActionButton label={t('account.phone.verify')} action={verify} />}>
      <Intro
        icon="message-processing-outline"
        title={t('account.phone.codeLead')}
        help={t('account.phone.sentTo', { phone, minutes: PHONE_CODE.life / MINUTE })}
      />
      <Card>
        <TextField
          control={control}
          name="code"
          label={t('account.phone.code')}
          icon="dialpad"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => verify.run()}
        />
      </Card>
      <ActionButton
        kind="outlined"
        label={t('account.phone.resend')}
        disabledBecause={justSent ? t('account.phone.resendSoon') : null}
        action={resend}
      />
      <Button kind="plain" label={t('account.phone.otherNumber')} onPress={onOtherNumber} />
    </Screen>
  );
}
