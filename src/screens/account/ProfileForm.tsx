import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PROFILE_LIMITS } from '../../../domain/actions/accounts';
import type { ProviderProfile } from '../../../domain/model/providers';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlaceField } from '../../components/form/PlaceField';
import { TextField } from '../../components/form/TextField';
import { MenuGroup, SwitchRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { CATEGORY_ICONS } from '../../theme/symbols';
import { AvatarEditor } from '../profiles/AvatarEditor';
import { ServiceFields } from './ServiceFields';
import { useProfileForm, type ProfileControl } from './useProfileForm';

interface Props {
  service: ProviderProfile | null;
  /** Starts with the service fields switched on. */
  addService?: boolean;
  onSaved?(): void;
  /** Goes under the fields. */
  children?: ReactNode;
}

export function ProfileForm({ service, addService = false, onSaved, children }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { form, submit } = useProfileForm(service, addService, onSaved);
  const { field: offering } = useController({ control: form.control, name: 'offering' });
  return (
    <Screen footer={<ActionButton label={t('common.save')} action={submit} />}>
      {form.restored && (
        <Notice icon="history" text={t('account.profile.restored')}>
          <Button kind="outlined" label={t('account.profile.discard')} onPress={form.startOver} />
        </Notice>
      )}
      <AboutFields control={form.control} />
      {role === 'planner' && !service && (
        <MenuGroup>
          <SwitchRow
            icon={CATEGORY_ICONS.planning}
            title={t('account.profile.offerPlanning')}
            subtitle={t('account.profile.offerPlanningHelp')}
            value={offering.value}
            onChange={offering.onChange}
          />
        </MenuGroup>
      )}
      {offering.value && <ServiceFields control={form.control} />}
      {children}
    </Screen>
  );
}

function AboutFields({ control }: { control: ProfileControl }) {
  const { t } = useTranslation();
  return (
    <Card title={t('account.profile.aboutYou')}>
      <AvatarEditor />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        autoComplete="name"
        max={PROFILE_LIMITS.name}
      />
      <PlaceField
        control={control}
        name="city"
        townOnly
        label={t('account.profile.city')}
        placeholder={t('account.profile.cityPlaceholder')}
        hint={t('account.profile.cityHint')}
      />
      <TextField
        control={control}
        name="bio"
        label={t('account.profile.bio')}
        hint={t('account.profile.bioHint')}
        multiline
        max={PROFILE_LIMITS.bio}
      />
    </Card>
  );
}
