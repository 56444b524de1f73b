import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ADDRESS_MAX, lengthOf } from '../../../domain/fields';
import { townOf } from '../../../domain/geo';
import type { Place } from '../../../domain/model/place';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useServices } from '../../hooks/useServices';
import { usePlaceRequest } from '../../store/placeRequest';
import { usePinnedPlace } from './usePinnedPlace';
import { usePlaceSearch } from './usePlaceSearch';

export function useLocationPicker() {
  const navigation = useNavigation();
  const { device } = useServices();
  const { city: home } = useMe();
  const { initial, townOnly, onPick } = usePlaceRequest();
  const pinned = usePinnedPlace(initial);
  const search = usePlaceSearch(initial ?? home);
  const place = pinned.place && townOnly ? townOf(pinned.place) : pinned.place;

  // Why the position is unknown stops mattering once a place is found another way.
  const [locating, setLocating] = useState(false);
  const locate = useAction(async () => {
    setLocating(true);
    pinned.movePin(await device.currentPosition());
  });

  const confirmed = useRef(false);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const venueAtStake = Boolean(place?.venue) && place?.venue !== initial?.venue;
  usePreventRemove(venueAtStake, ({ data }) =>
    confirmed.current ? navigation.dispatch(data.action) : setExit(data.action),
  );

  return {
    townOnly,
    home,
    search,
    pinned,
    place,
    /** How many characters the address runs past its limit. */
    excess: Math.max(0, lengthOf(place?.formattedAddress ?? '') - ADDRESS_MAX),
    locate: { ...locate, refusal: locating ? locate.refusal : null },
    choose(chosen: Place) {
      Keyboard.dismiss();
      setLocating(false);
      search.setText('');
      pinned.choose(chosen);
    },
    confirm() {
      if (!place || confirmed.current) return;
      confirmed.current = true;
      onPick?.(place);
      navigation.goBack();
    },
    /** Set while the person is asked whether to leave a venue line behind. */
    leaving: exit && { leave: () => navigation.dispatch(exit), stay: () => setExit(null) },
  };
}

export type Picker = ReturnType<typeof useLocationPicker>;
