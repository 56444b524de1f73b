import { useState } from 'react';
import { ADDRESS_MAX, lengthOf } from '../../../domain/fields';
import type { Point } from '../../../domain/model/place';
import { searchPlaces } from '../../services/api/places';
import { useLookup } from './useLookup';

const TYPING_PAUSE = 200;

/** The search box's text and its suggestions. Among namesakes, those around `near` come first. */
export function usePlaceSearch(near: Point | null) {
  const [text, setText] = useState('');
  const query = text.trim();
  const tooLong = lengthOf(query) > ADDRESS_MAX;
  const open = query !== '' && !tooLong;
  const input = { query, near: near && { lat: near.lat, lng: near.lng } };
  const suggestions = useLookup(searchPlaces, open ? input : null, TYPING_PAUSE);
  return { text, setText, tooLong, open, suggestions };
}
