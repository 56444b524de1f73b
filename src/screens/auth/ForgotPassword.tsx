import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { email } from '../../../domain/credentials';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { sendResetMail } from '../../services/api/auth';
import { usePreferences } from '../../store/preferences';
import { Intro } from '../account/Intro';

const schema = () => v.object({ email });

export function ForgotPassword({ route, navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm({ schema, initial: { email: route.params.email } });
  const submit = useSubmit(form, async ({ email }) => {
    await sendResetMail(email, usePreferences.getState().language);
    setSentTo(email);
  });

  if (sentTo) {
    return (
      <Screen footer={<Button label={t('auth.reset.back')} onPress={navigation.goBack} />}>
        <Intro
          icon="email-check-outline"
          tone="success"
          title={t('auth.reset.sentLead')}
          help={t('auth.reset.sentHelp', { email: sentTo })}
        />
        <Button kind="plain" label={t('auth.reset.again')} onPress={() => setSentTo(null)} />
      </Screen>
    );
  }
  return (
    <Screen footer={<ActionButton label={t('auth.reset.send')} action={submit} />}>
      <Intro icon="lock-reset" title={t('auth.reset.lead')} help={t('auth.reset.help')} />
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          onSubmitEditing={() => submit.run()}
        />
      </Card>
    </Screen>
  );
}
