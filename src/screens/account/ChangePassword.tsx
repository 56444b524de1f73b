import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { currentPassword, newPassword, PASSWORD_MIN } from '../../../domain/credentials';
import { Refused } from '../../../domain/refusals';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { changePassword } from '../../services/api/auth';
import { showToast } from '../../store/toast';

const schema = () => v.object({ password: currentPassword, next: newPassword });

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema, initial: { password: '', next: '' } });
  const submit = useSubmit(form, async ({ password, next }) => {
    if (next === password) throw new Refused('password_unchanged', { field: 'next' });
    await changePassword(password, next);
    showToast(t('account.password.changed'));
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen footer={<ActionButton label={t('account.password.title')} action={submit} />}>
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('next')}
        />
        <PasswordField
          control={form.control}
          name="next"
          label={t('account.password.new')}
          hint={t('auth.passwordHint', { limit: PASSWORD_MIN })}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submit.run()}
        />
      </Card>
      <Notice text={t('account.password.help')} />
    </Screen>
  );
}
