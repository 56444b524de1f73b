import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { Screen } from '../components/Screen';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { Waiting } from '../components/Waiting';
import { useLive } from '../hooks/useLive';
import { MeContext } from '../hooks/useMe';
import { useServices } from '../hooks/useServices';
import { useTranslator } from '../hooks/useTranslator';
import { useLanguageInStep } from '../screens/account/language';
import { userById } from '../services/api/users';
import { useSession } from '../store/session';
import { useSignUpForm } from '../store/signUpForm';
import { navigationTheme } from '../theme/navigationTheme';
import { useScheme } from '../theme/scheme';
import { FONTS, TYPE } from '../theme/tokens';
import { screensFor, stageOf } from './access';
import { LINK_CONFIG } from './linking';
import type { ScreenName, StackParams } from './params';
import { RoleTabs } from './RoleTabs';
import { SCREEN_TITLES } from './screenTitles';

const Stack = createNativeStackNavigator<StackParams>();

const HEADER_TITLE_STYLE = {
  fontFamily: FONTS.semibold,
  fontSize: TYPE.heading.fontSize,
  // The iOS header selects a face of the font's family by weight, whichever face is named.
  fontWeight: Platform.OS === 'ios' ? '600' : 'normal',
} as const;

export function RootStack() {
  const t = useTranslator();
  const { device, screens } = useServices();
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  // incomingLinks.ts handles a phone's links. React Navigation drops those that arrive before sign-in.
  const linking = useMemo(
    () => ({ enabled: device.hasAddressBar, prefixes: [], config: LINK_CONFIG }),
    [device],
  );
  const accountId = useSession(state => state.accountId);
  const signingUp = useSignUpForm(state => state.open);
  // The listener attaches after sign-up has written the account, so the two do not race.
  const isCreatingAccount = useSignUpForm(state => state.isSubmitting);
  const account = useLive(accountId && !isCreatingAccount ? userById(accountId) : null);
  useLanguageInStep(account.data ?? null);

  // The sign-up form stays up between creating the sign-in and writing the account.
  if (accountId && account.data === undefined && !signingUp)
    return (
      <Screen>
        <Waiting live={account} />
      </Screen>
    );

  const me = account.data ?? null;
  const stage = stageOf(me);
  const screenNames: ScreenName[] = accountId && !me ? ['SignUp'] : screensFor(me);
  return (
    <MeContext value={me}>
      <NavigationContainer theme={theme} linking={linking}>
        <Stack.Navigator
          screenLayout={ScreenErrorBoundary}
          screenOptions={{
            headerBackButtonDisplayMode: 'minimal',
            headerTitleStyle: HEADER_TITLE_STYLE,
          }}
        >
          {stage === 'member' && (
            <Stack.Screen
              name="Tabs"
              component={RoleTabs}
              options={{ headerShown: false, title: t('common.appName') }}
            />
          )}
          {screenNames.map(name => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={stage}
              getComponent={screens[name] as () => ComponentType}
              options={() => ({ title: t(SCREEN_TITLES[name]), headerShown: name !== 'Welcome' })}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </MeContext>
  );
}
