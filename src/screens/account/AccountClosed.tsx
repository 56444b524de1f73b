import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { signOut } from '../../store/session';
import { useOperatorLinks } from './links';
import { WaysOut } from './WaysOut';

export function AccountClosed() {
  const { t } = useTranslation();
  const links = useOperatorLinks();
  if (useMe().deleted) {
    return (
      <Screen>
        <Blank
          isError
          icon="account-remove-outline"
          title={t('account.closed.deletedTitle')}
          help={t('account.closed.deletedHelp')}
          action={{ label: t('auth.signOut'), onPress: signOut }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Blank
        isError
        icon="account-lock-outline"
        title={t('account.closed.suspendedTitle')}
        help={t('account.closed.suspendedHelp', { email: links.supportEmail })}
        action={{ label: t('settings.support'), onPress: links.writeToSupport }}
      />
      <WaysOut />
    </Screen>
  );
}
