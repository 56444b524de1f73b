import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useMe } from '../../hooks/useMe';

const LINKS = [
  { screen: 'EditProfile', icon: 'account-edit-outline', forBidders: false },
  { screen: 'Calendar', icon: 'calendar-month-outline', forBidders: true },
  { screen: 'BidTemplates', icon: 'file-document-multiple-outline', forBidders: true },
  { screen: 'Earnings', icon: 'cash-multiple', forBidders: true },
  { screen: 'Settings', icon: 'cog-outline', forBidders: false },
] as const;

export function MyMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasProviderProfile } = useMe();
  return (
    <MenuGroup>
      {LINKS.filter(({ forBidders }) => hasProviderProfile || !forBidders).map(
        ({ screen, icon }) => (
          <MenuRow
            key={screen}
            icon={icon}
            title={t(`profiles.menu.${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ),
      )}
    </MenuGroup>
  );
}
