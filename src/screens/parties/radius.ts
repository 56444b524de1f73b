import { remember, useRemembered } from '../../store/remembered';

export const RADII_KM = [5, 10, 25, 50, 100, 250, 500];
const USUAL_RADIUS_KM = 50;
const KEY = 'partyRadiusKm';

/** How far from their city the seeker looks. */
export const useRadius = () =>
  useRemembered(stored => RADII_KM.find(km => km === stored[KEY]) ?? USUAL_RADIUS_KM);

export const setRadius = (km: number) => remember(KEY, km);
