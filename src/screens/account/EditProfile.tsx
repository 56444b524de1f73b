import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Screen';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { providerProfileById } from '../../services/api/profiles';
import { showToast } from '../../store/toast';
import { ProfileForm } from './ProfileForm';

export function EditProfile({ navigation, route }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const me = useMe();
  // Fixed at opening, so that saving a first service does not swap the form for a loading one.
  const [hasService] = useState(me.hasProviderProfile);
  const service = useLive(hasService ? providerProfileById(me.id) : null);
  const onSaved = () => {
    showToast(t('account.profile.saved'));
    if (navigation.isFocused()) navigation.goBack();
  };
  if (!hasService)
    return <ProfileForm service={null} addService={route.params?.addService} onSaved={onSaved} />;
  return (
    <Loaded live={service}>{saved => <ProfileForm service={saved} onSaved={onSaved} />}</Loaded>
  );
}
