import { create } from 'zustand';
import type { Place } from '../../domain/model/place';

interface PlaceRequest {
  initial: Place | null;
  townOnly: boolean;
  onPick?(place: Place): void;
}

/** What the field that opened the Location Picker wants. Route params cannot hold a callback. */
export const usePlaceRequest = create<PlaceRequest>(() => ({ initial: null, townOnly: false }));
