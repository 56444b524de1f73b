import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { InputOf } from '../../../domain/actions';
import type { ProviderProfile } from '../../../domain/model/providers';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { saveProfile } from '../../services/api/users';
import { currencyIn, profileSchema, valuesOf, type ProfileValues } from './profileValues';

export function useProfileForm(
  service: ProviderProfile | null,
  addService: boolean,
  onSaved?: () => void,
) {
  const { locale } = useFormat();
  const savedValues = valuesOf(useMe(), service, locale);
  const initial = { ...savedValues, offering: savedValues.offering || addService };
  const form = useSchemaForm<ProfileValues, InputOf<'saveProfile'>>({
    initial,
    schema: values => profileSchema(values, locale),
    rememberAs: 'profile',
  });
  const { control, getValues, setValue } = form;

  // The form may open on a cached profile. Until it is touched, it follows the server's.
  const touched = form.formState.isDirty || form.restored;
  const follow = useEffectEvent(() => touched || form.reset(initial));
  const saved = JSON.stringify(initial);
  useEffect(() => void follow(), [saved]);

  // A first service is priced in its city's currency, unless another was chosen.
  const local = currencyIn(useWatch({ control, name: 'city' }));
  const suggested = useRef(local);
  useEffect(() => {
    const follows = !service && getValues('service.currency') === suggested.current;
    if (follows && local !== suggested.current) setValue('service.currency', local);
    suggested.current = local;
  }, [local, service, getValues, setValue]);

  const submit = useSubmit(form, async profile => {
    await saveProfile(profile);
    onSaved?.();
  });
  return { form, submit };
}

export type ProfileControl = ReturnType<typeof useProfileForm>['form']['control'];
