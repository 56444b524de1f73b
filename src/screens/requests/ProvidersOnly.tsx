import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProviderProfile, ProviderSettings } from '../../../domain/model/providers';
import { Blank } from '../../components/Blank';
import { Loaded, Screen } from '../../components/Screen';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { providerProfileById } from '../../services/api/profiles';
import { settingsOf } from '../../services/api/providerSettings';
import { CATEGORY_ICONS } from '../../theme/symbols';

/** Shows a provider's screen, or leads a planner who offers no service yet to their profile. */
export function ProvidersOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useMe().hasProviderProfile) return children;
  return (
    <Screen>
      <Blank
        icon={CATEGORY_ICONS.planning}
        title={t('requests.noService.title')}
        help={t('requests.noService.help')}
        action={{
          label: t('requests.noService.action'),
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    </Screen>
  );
}

/** Loads the signed-in provider's profile and settings for a screen that changes them. */
export function WithService({
  children,
}: {
  children(service: ProviderProfile & ProviderSettings): ReactNode;
}) {
  const me = useMe();
  const liveProfile = useLive(providerProfileById(me.id));
  const liveSettings = useLive(settingsOf(me.id));
  return (
    <ProvidersOnly>
      <Loaded live={liveProfile}>
        {profile => (
          <Loaded live={liveSettings}>{settings => children({ ...profile, ...settings })}</Loaded>
        )}
      </Loaded>
    </ProvidersOnly>
  );
}
