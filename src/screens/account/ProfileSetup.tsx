import { ProfileForm } from './ProfileForm';
import { WaysOut } from './WaysOut';

/** Saving gives the account a city, and with that the navigator moves on to Home. */
export function ProfileSetup() {
  return (
    <ProfileForm service={null}>
      <WaysOut />
    </ProfileForm>
  );
}
