import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { currentPassword } from '../../../domain/credentials';
import { BIDDERS, ORGANIZERS, ROLES, TRADERS } from '../../../domain/roles';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { PasswordField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { confirmPassword } from '../../services/api/auth';
import { deleteAccount } from '../../services/api/users';
import { signOut } from '../../store/session';
import { showToast } from '../../store/toast';
import { Intro } from './Intro';

const EFFECTS = [
  { effect: 'events', icon: 'calendar-remove-outline', roles: ORGANIZERS },
  { effect: 'bids', icon: 'tag-off-outline', roles: BIDDERS },
  { effect: 'bookings', icon: 'cash-refund', roles: TRADERS },
  { effect: 'interests', icon: 'heart-off-outline', roles: ['seeker'] },
  { effect: 'profile', icon: 'account-remove-outline', roles: ROLES },
  { effect: 'others', icon: 'message-text-outline', roles: TRADERS },
  { effect: 'payments', icon: 'receipt-text-outline', roles: TRADERS },
] as const;

const schema = () => v.object({ password: currentPassword });

export function DeleteAccount() {
  const { t } = useTranslation();
  const me = useMe();
  const effects = EFFECTS.filter(({ roles }) => roles.some(role => role === me.role));
  const form = useSchemaForm({ schema, initial: { password: '' } });
  const submit = useSubmit(form, async ({ password }) => {
    await confirmPassword(password);
    await deleteAccount({});
    await signOut();
    showToast(t('account.deletion.done'));
  });
  return (
    <Screen
      footer={<ActionButton destructive label={t('account.deletion.confirm')} action={submit} />}
    >
      <Intro
        icon="alert-outline"
        tone="error"
        title={t('account.deletion.lead')}
        help={t('account.deletion.help')}
      />
      <Card>
        {effects.map(({ effect, icon }) => (
          <Fact key={effect} icon={icon}>
            {t(`account.deletion.effects.${effect}`)}
          </Fact>
        ))}
      </Card>
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('account.deletion.passwordHint')}
          autoComplete="current-password"
        />
      </Card>
    </Screen>
  );
}
