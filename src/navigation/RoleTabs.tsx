import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useMe } from '../hooks/useMe';
import { useServices } from '../hooks/useServices';
import { useTranslator } from '../hooks/useTranslator';
import { useUnread } from '../hooks/useUnread';
import type { TextKey } from '../i18n';
import { usePush } from '../screens/notifications/usePush';
import { usePalette } from '../theme/scheme';
import type { IconName } from '../theme/symbols';
import { FONTS, SPACE, TYPE } from '../theme/tokens';
import { tabsFor } from './access';
import { Bell } from './Bell';
import { useLinkNavigation } from './incomingLinks';
import type { TabName } from './params';
import { SCREEN_TITLES } from './screenTitles';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();
const BAR_HEIGHT = 58;

type Look = [label: TextKey, focused: IconName, resting: IconName];
const HOME: Look = ['common.tabs.home', 'home', 'home-outline'];
const LOOKS: Partial<Record<TabName, Look>> = {
  Requests: ['common.tabs.requests', 'inbox', 'inbox-outline'],
  Interested: ['common.tabs.interested', 'heart', 'heart-outline'],
  Bookings: ['common.tabs.bookings', 'calendar-check', 'calendar-check-outline'],
  Messages: ['common.tabs.messages', 'message-text', 'message-text-outline'],
  MyProfile: ['common.tabs.profile', 'account-circle', 'account-circle-outline'],
};

export function RoleTabs() {
  const t = useTranslator();
  const { role } = useMe();
  const { screens } = useServices();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnread();
  usePush();
  useLinkNavigation();
  return (
    <Tabs.Navigator
      screenLayout={ScreenErrorBoundary}
      screenOptions={{
        // Both bars have a fixed height, which would clip large system text.
        headerTitleAllowFontScaling: false,
        tabBarAllowFontScaling: false,
        headerTitleAlign: 'left',
        headerTitleStyle: TYPE.title,
        headerRight: () => <Bell unread={unread.notifications} />,
        headerRightContainerStyle: { paddingRight: SPACE.s },
        tabBarInactiveTintColor: palette.quiet,
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: {
          fontSize: 11,
          lineHeight: 16,
          fontFamily: FONTS.medium,
          marginHorizontal: -SPACE.xs,
          maxWidth: '120%',
        },
        tabBarBadgeStyle: { color: palette.onFill, fontFamily: FONTS.semibold, fontSize: 11 },
      }}
    >
      {tabsFor(role).map((name, index) => {
        const [label, focusedIcon, restingIcon] = (index > 0 && LOOKS[name]) || HOME;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={screens[name]}
            options={{
              title: t(SCREEN_TITLES[name]),
              tabBarLabel: t(label),
              tabBarBadge: name === 'Messages' ? unread.threads : undefined,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? focusedIcon : restingIcon}
                  size={24}
                  colour={focused ? 'primary' : 'quiet'}
                />
              ),
            }}
          />
        );
      })}
    </Tabs.Navigator>
  );
}
