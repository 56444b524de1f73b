import type { AreaRoutes } from '../../navigation/params';
import { LocationPicker } from './LocationPicker';

export const placesRoutes = {
  LocationPicker: { title: 'places.title', screen: () => LocationPicker },
} satisfies AreaRoutes;
