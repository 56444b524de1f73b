import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card, ListCard } from '../../components/Card';
import { ChipGroup } from '../../components/Chips';
import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Caption, MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { usePreferences } from '../../store/preferences';
import { LanguageChips } from './LanguageChips';
import { useOperatorLinks } from './links';
import { PushSwitches } from './PushSwitches';
import { WaysOut } from './WaysOut';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function Settings() {
  return (
    <Screen>
      <ProfileCard />
      <AssistantRow />
      <AccountRows />
      <PushSwitches />
      <DisplayChoices />
      <HelpRows />
      <WaysOut />
    </Screen>
  );
}

function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <ListCard
      leading={<Avatar person={me} size={60} />}
      title={me.displayName}
      subtitle={`${t(`common.roles.${me.role}`)} · ${t('settings.editProfile')}`}
      trailing={<Icon name="chevron-right" size={24} />}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

function AssistantRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="chat-question-outline"
        title={t('settings.assistant')}
        subtitle={t('settings.assistantHelp')}
        onPress={() => navigation.navigate('Assistant')}
      />
    </MenuGroup>
  );
}

function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, phone } = useMe();
  return (
    <MenuGroup caption={t('settings.account')}>
      <MenuRow icon="email-outline" title={t('auth.email')} subtitle={email} />
      <MenuRow
        icon="lock-outline"
        title={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <MenuRow
        icon={phone ? 'cellphone-check' : 'cellphone'}
        title={t(phone ? 'account.phone.verified' : 'account.phone.title')}
        subtitle={phone ?? t('settings.phoneHelp')}
        onPress={() => navigation.navigate('VerifyPhone')}
      />
      <MenuRow
        icon="account-cancel-outline"
        title={t('safety.list.title')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </MenuGroup>
  );
}

function DisplayChoices() {
  const { t } = useTranslation();
  return (
    <Column>
      <Caption>{t('settings.display')}</Caption>
      <Card>
        <Field label={t('settings.appearance')}>
          <ChipGroup
            label={t('settings.appearance')}
            choices={APPEARANCES.map(value => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
            value={usePreferences(state => state.appearance)}
            onChange={appearance => usePreferences.setState({ appearance })}
          />
        </Field>
        <Field label={t('settings.language')}>
          <LanguageChips />
        </Field>
      </Card>
    </Column>
  );
}

function HelpRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = useOperatorLinks();
  return (
    <MenuGroup caption={t('settings.help')}>
      <MenuRow
        icon="lifebuoy"
        title={t('settings.support')}
        subtitle={links.supportEmail}
        onPress={links.writeToSupport}
      />
      <MenuRow icon="file-document-outline" title={t('settings.terms')} onPress={links.openTerms} />
      <MenuRow
        icon="shield-lock-outline"
        title={t('settings.privacy')}
        onPress={links.openPrivacy}
      />
      <MenuRow
        icon="information-outline"
        title={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </MenuGroup>
  );
}
