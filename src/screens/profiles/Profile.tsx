import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile as PublicProfile } from '../../../domain/model/people';
import { Notice } from '../../components/Notice';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { Loaded, Screen } from '../../components/Screen';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { profileById } from '../../services/api/profiles';
import { AboutCard } from './AboutCard';
import { Portfolio } from './photos/Portfolio';
import { Reviews } from './Reviews';
import { Summary } from './Summary';

export function Profile({ navigation, route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const live = useLive(profileById(route.params.userId));
  const person = live.data;
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => person && <SafetyButton person={person} /> });
  }, [navigation, person]);

  return (
    <Loaded live={live} gone={{ title: t('profiles.gone.title'), help: t('profiles.gone.help') }}>
      {profile => <Page key={profile.id} profile={profile} />}
    </Loaded>
  );
}

function Page({ profile }: { profile: PublicProfile }) {
  const { t } = useTranslation();
  const me = useMe();
  const summary = (
    <>
      {me.blockedIds.includes(profile.id) && (
        <Notice tone="warning" text={t('safety.blocked', { name: profile.displayName })} />
      )}
      <Summary profile={profile} />
    </>
  );
  const about = <AboutCard profile={profile} />;
  const reviews = profile.role !== 'seeker' && <Reviews profile={profile} />;
  if (!profile.hasProviderProfile) {
    return (
      <Screen>
        {summary}
        {about}
        {reviews}
      </Screen>
    );
  }

  // Providers open their own page for its photos, so those come before what they wrote.
  const mine = profile.id === me.id;
  return (
    <Portfolio
      owner={profile}
      above={
        <>
          {summary}
          {!mine && about}
        </>
      }
      below={
        <>
          {mine && about}
          {reviews}
        </>
      }
    />
  );
}
