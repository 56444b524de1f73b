import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { currentPassword, email } from '../../../domain/credentials';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { Column } from '../../components/Layout';
import { Pennants } from '../../components/Pennants';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { signIn } from '../../services/api/auth';

const schema = () => v.object({ email, password: currentPassword });

export function SignIn({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema, initial: { email: '', password: '' } });
  const submit = useSubmit(form, signIn);
  return (
    <Screen footer={<ActionButton label={t('auth.signIn')} action={submit} />}>
      <Column centred>
        <Pennants width={140} />
        <Text colour="quiet" centred>
          {t('auth.promise')}
        </Text>
      </Column>
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submit.run()}
        />
      </Card>
      <Button
        kind="plain"
        label={t('auth.reset.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
