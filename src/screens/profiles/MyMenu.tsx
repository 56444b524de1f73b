import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useMe } from '../../hooks/useMe';

const ICONS = {
  EditProfile: 'account-edit-outline',
  Settings: 'cog-outline',
  Calendar: 'calendar-month-outline',
  BidTemplates: 'file-document-multiple-outline',
  Earnings: 'cash-multiple',
} as const;

function Link({ to }: { to: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={ICONS[to]}
      title={t(`profiles.menu.${to}`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function MyMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, hasProviderProfile } = useMe();
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon={hasProviderProfile ? 'image-multiple-outline' : 'eye-outline'}
          title={t(hasProviderProfile ? 'profiles.myPhotos' : 'common.viewProfile')}
          onPress={() => navigation.navigate('Profile', { userId: id })}
        />
        <Link to="EditProfile" />
        <Link to="Settings" />
      </MenuGroup>
      {hasProviderProfile && (
        <MenuGroup caption={t('profiles.myWork')}>
          <Link to="Calendar" />
          <Link to="BidTemplates" />
          <Link to="Earnings" />
        </MenuGroup>
      )}
    </>
  );
}
