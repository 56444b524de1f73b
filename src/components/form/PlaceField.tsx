import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import type { Place } from '../../../domain/model/place';
import { usePlaceRequest } from '../../store/placeRequest';
import { Field, useField, type Bound } from './Field';
import { PickerBox } from './PickerBox';

interface Props {
  label: string;
  placeholder: string;
  hint?: string;
  /** Asks for a town, with no venue line. */
  townOnly?: boolean;
}

export function PlaceField<Values extends FieldValues, Output>({
  label,
  placeholder,
  hint,
  townOnly = false,
  ...bound
}: Props & Bound<Values, Place | null, Output>) {
  const navigation = useNavigation();
  const { ref, value, onChange, error } = useField<Values, Place | null, Output>(bound);
  const open = () => {
    usePlaceRequest.setState({ initial: value, townOnly, onPick: onChange });
    navigation.navigate('LocationPicker');
  };
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        icon="map-marker-outline"
        text={value?.formattedAddress ?? placeholder}
        empty={!value}
        invalid={Boolean(error)}
        onPress={open}
      />
    </Field>
  );
}
