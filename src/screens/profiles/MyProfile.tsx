import { profileOf } from '../../../domain/model/people';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { MyMenu } from './MyMenu';
import { Summary } from './Summary';

export function MyProfile() {
  const profile = profileOf(useMe());
  return (
    <Screen>
      {profile && <Summary profile={profile} />}
      <MyMenu />
    </Screen>
  );
}
