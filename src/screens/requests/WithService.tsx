import type { ReactNode } from 'react';
import type { ProviderProfile, ProviderSettings } from '../../../domain/model/providers';
import { Loaded } from '../../components/Screen';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { providerProfileById } from '../../services/api/profiles';
import { settingsOf } from '../../services/api/providerSettings';
import { ProvidersOnly } from './ProvidersOnly';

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
