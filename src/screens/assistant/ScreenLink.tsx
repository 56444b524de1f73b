import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AssistantScreen } from '../../../domain/model/assistant';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useMe } from '../../hooks/useMe';
import type { TextKey } from '../../i18n';
import { tabsFor } from '../../navigation/access';
import type { ScreenProps } from '../../navigation/params';

const SCREEN_NAMES: Record<AssistantScreen, TextKey> = {
  Home: 'common.tabs.home',
  Requests: 'requests.title',
  Interested: 'common.tabs.interested',
  Bookings: 'common.tabs.bookings',
  Messages: 'common.tabs.messages',
  EventEditor: 'events.newEvent',
  Calendar: 'calendar.title',
  BidTemplates: 'requests.templates.title',
  Earnings: 'payments.earnings.title',
  Notifications: 'common.bell',
  Profile: 'profiles.myPhotos',
  EditProfile: 'settings.editProfile',
  Settings: 'settings.title',
  ChangePassword: 'account.password.title',
  VerifyPhone: 'account.phone.title',
  BlockedPeople: 'safety.list.title',
  DeleteAccount: 'account.deletion.title',
};

/** The button under an answer, which opens the screen that the answer is about. */
export function ScreenLink({ screen }: { screen: AssistantScreen }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Assistant'>['navigation']>();
  const me = useMe();

  function openScreen() {
    switch (screen) {
      case 'Home':
        return navigation.popTo('Tabs', { screen: tabsFor(me.role)[0]! });
      case 'Requests':
      case 'Interested':
      case 'Bookings':
      case 'Messages':
        return navigation.popTo('Tabs', { screen });
      case 'Settings':
        return navigation.popTo('Settings');
      case 'Profile':
        return navigation.navigate('Profile', { userId: me.id });
      default:
        return navigation.navigate(screen);
    }
  }

  return (
    <Row>
      <Button
        kind="outlined"
        icon="arrow-right"
        label={t('assistant.openScreen', { screen: t(SCREEN_NAMES[screen]) })}
        onPress={openScreen}
      />
    </Row>
  );
}
