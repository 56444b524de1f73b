import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { phoneNumber } from '../../../domain/actions/accounts';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { removePhone, sendPhoneCode } from '../../services/api/users';
import { CodeStep } from './CodeStep';
import { Intro } from './Intro';

export function VerifyPhone({ navigation }: ScreenProps<'VerifyPhone'>) {
  const { phone } = useMe();
  return phone ? <Verified phone={phone} onDone={navigation.goBack} /> : <Unverified />;
}

const schema = () => v.object({ phone: phoneNumber });

function Unverified() {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm({ schema, initial: { phone: '' }, rememberAs: 'phone' });
  const send = useSubmit(form, async typed => setSentTo((await sendPhoneCode(typed)).sentTo));

  if (sentTo) return <CodeStep phone={sentTo} onOtherNumber={() => setSentTo(null)} />;
  return (
    <Screen footer={<ActionButton label={t('account.phone.send')} action={send} />}>
      <Intro
        icon="cellphone-check"
        title={t('account.phone.lead')}
        help={t('account.phone.help')}
      />
      <Card>
        <TextField
          control={form.control}
          name="phone"
          label={t('account.phone.number')}
          hint={t('account.phone.numberHint')}
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => send.run()}
        />
      </Card>
    </Screen>
  );
}

function Verified({ phone, onDone }: { phone: string; onDone(): void }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Screen footer={<Button label={t('common.done')} onPress={onDone} />}>
      <Intro
        icon="check-decagram"
        tone="success"
        title={t('account.phone.verified')}
        help={t('account.phone.verifiedHelp', { phone })}
      />
      <Button
        kind="plain"
        destructive
        label={t('account.phone.remove')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="cellphone-remove"
          destructive
          title={t('account.phone.removeQuestion')}
          consequence={t('account.phone.removeConsequence')}
          confirmLabel={t('account.phone.remove')}
          onConfirm={() => removePhone({})}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
