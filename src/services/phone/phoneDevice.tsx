import { Appearance, Linking } from 'react-native';
import type { Device } from '../Device';
import { currentPosition } from './currentPosition';
import { MapboxPinMap } from './MapboxPinMap';
import { pickPhotos } from './pickPhotos';
import { share } from './share';
import { SystemClockPicker } from './SystemClockPicker';

/** Each adapter sits behind a function, so Metro's inline requires load its library on first use. */
export const phoneDevice: Device = {
  hasAddressBar: false,
  PinMap: props => <MapboxPinMap {...props} />,
  ClockPicker: props => <SystemClockPicker {...props} />,
  pickPhotos: limit => pickPhotos(limit),
  currentPosition: () => currentPosition(),
  share: item => share(item),
  openSystemSettings: () => Linking.openSettings(),
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
