import Geolocation from '@react-native-community/geolocation';
import type { Point } from '../../../domain/model/place';
import { Refused } from '../../../domain/refusals';
import { MINUTE } from '../../../domain/time';

/** The library asks for permission itself, on both platforms. */
export function currentPosition(): Promise<Point> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
  });
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error =>
        reject(
          new Refused(
            error.code === error.PERMISSION_DENIED ? 'location_denied' : 'location_unknown',
          ),
        ),
      { timeout: 15_000, maximumAge: MINUTE },
    ),
  );
}
