import { useTranslation } from 'react-i18next';
import { PROFILE_LIMITS } from '../../../domain/actions/accounts';
import { PASSWORD_MIN } from '../../../domain/credentials';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useField } from '../../components/form/Field';
import { EmailField, PasswordField, TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { signOut } from '../../store/session';
import { Agreement } from './Agreement';
import { RoleCards } from './RoleCards';
import { useSignUp } from './useSignUp';

export function SignUp() {
  const { t } = useTranslation();
  const { control, submit, resuming } = useSignUp();
  const role = useField({ control, name: 'role' });
  return (
    <Screen footer={<ActionButton label={t('auth.createAccount')} action={submit} />}>
      <Card title={resuming ? t('auth.finishTitle') : undefined}>
        <TextField
          control={control}
          name="displayName"
          label={t('auth.displayName')}
          icon="account-outline"
          autoComplete="name"
          max={PROFILE_LIMITS.name}
        />
        {!resuming && (
          <>
            <EmailField control={control} name="email" label={t('auth.email')} />
            <PasswordField
              control={control}
              name="password"
              label={t('auth.password')}
              hint={t('auth.passwordHint', { limit: PASSWORD_MIN })}
              autoComplete="new-password"
            />
          </>
        )}
      </Card>
      <RoleCards {...role} />
      <Agreement />
      {resuming && <Button kind="plain" label={t('auth.signOut')} onPress={signOut} />}
    </Screen>
  );
}
