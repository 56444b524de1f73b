import { Screen } from '../../components/Screen';
import { MyMenu } from './MyMenu';

export function MyProfile() {
  return (
    <Screen>
      <MyMenu />
    </Screen>
  );
}
