import { useState } from 'react';
import { placeAt } from '../../../domain/geo';
import type { Place, Point } from '../../../domain/model/place';
import { townsAround } from '../../services/api/places';
import { useLookup } from './useLookup';

/** The place being put together from a town, a pin and a venue line. The town follows the pin. */
export function usePinnedPlace(initial: Place | null) {
  const [chosen, setChosen] = useState(initial);
  const [movedPin, movePin] = useState<Point | null>(null);
  const [venue, setVenue] = useState(initial?.venue ?? '');
  const around = useLookup(townsAround, movedPin);
  const pin = movedPin ?? chosen;
  const town = (movedPin && around.data?.[0]) ?? chosen;

  return {
    pin,
    movePin,
    venue,
    setVenue,
    place: town && pin && placeAt(town, venue.trim().replace(/\s+/g, ' '), pin),
    /** Set while the town that a moved pin lies in is still unknown. */
    townLookup: movedPin && !around.fresh ? around : null,
    choose(place: Place) {
      setChosen(place);
      movePin(null);
      // A venue line belongs to its town, unless it was typed here by hand.
      const outdated = place.placeId !== town?.placeId && venue === chosen?.venue;
      if (place.venue || outdated) setVenue(place.venue);
    },
  };
}
