import {
  Camera,
  MapView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SETTINGS } from '../../config/settings';
import { themedStyles, useScheme } from '../../theme/scheme';
import { tintOf, TOUCH_TARGET } from '../../theme/tokens';
import type { PinMapProps } from '../Device';

const STREET_ZOOM = 14;

// Telemetry is switched off before the first map exists. On Android that call needs the token.
const mapboxReady = Promise.resolve(setAccessToken(SETTINGS.MAPBOX_ACCESS_TOKEN)).then(() =>
  setTelemetryEnabled(false),
);

export function MapboxPinMap({ pin, label, onMovePin }: PinMapProps) {
  const styles = useStyles();
  const scheme = useScheme();
  const [ready, setReady] = useState(false);
  useEffect(() => void mapboxReady.then(() => setReady(true)), []);
  if (!ready) return <View style={styles.map} />;

  const coordinate = [pin.lng, pin.lat];
  const movable = onMovePin !== undefined;
  const move = ({ geometry }: { geometry: { coordinates: number[] } }) => {
    const [lng = pin.lng, lat = pin.lat] = geometry.coordinates;
    onMovePin?.({ lat, lng });
  };
  return (
    <MapView
      accessibilityLabel={label}
      style={styles.map}
      styleURL={scheme === 'dark' ? StyleURL.Dark : StyleURL.Street}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={movable}
      requestDisallowInterceptTouchEvent={movable}
      onPress={move}
    >
      <Camera
        defaultSettings={{ centerCoordinate: coordinate, zoomLevel: STREET_ZOOM }}
        centerCoordinate={coordinate}
        animationDuration={300}
      />
      <PointAnnotation id="pin" coordinate={coordinate} draggable={movable} onDragEnd={move}>
        <View collapsable={false} style={styles.halo}>
          <View style={styles.pin} />
        </View>
      </PointAnnotation>
    </MapView>
  );
}

const useStyles = themedStyles(palette => ({
  map: { flex: 1 },
  halo: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tintOf(palette.primary),
  },
  pin: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.primary,
  },
}));
