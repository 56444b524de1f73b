import { Map as MapView, Marker, setWorkerUrl, type LngLat } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { PinMapProps } from '../../../src/services/Device';
import { usePalette } from '../../../src/theme/scheme';
import { drawScenery, styleOf } from './scenery';

setWorkerUrl(workerUrl);

const TOWN_ZOOM = 9.5;

/** Country outlines and the names of nearby towns, under a pin. */
export default function OutlineMap({ pin: { lat, lng }, label, onMovePin }: PinMapProps) {
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef<{ map: MapView; marker: Marker }>(null);

  const movePin = useEffectEvent((to: LngLat) => onMovePin?.({ lat: to.lat, lng: to.wrap().lng }));
  const create = useEffectEvent(() => {
    const movable = Boolean(onMovePin);
    const map = new MapView({
      container: container.current!,
      style: styleOf(palette),
      center: { lat, lng },
      zoom: TOWN_ZOOM,
      interactive: movable,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
      locale: { 'Map.Title': label },
    });
    const marker = new Marker({ color: 'currentColor', draggable: movable });
    marker.setLngLat({ lat, lng }).addTo(map);
    marker.on('dragend', () => movePin(marker.getLngLat()));
    map.on('click', ({ lngLat }) => movePin(lngLat));
    map.on('moveend', () => drawScenery(map));
    void map.once('load', async () => {
      await drawScenery(map);
      map.getContainer().ariaBusy = 'false';
    });
    return { map, marker };
  });

  useEffect(() => {
    const { map } = (drawn.current = create());
    return () => map.remove();
  }, []);

  useEffect(() => {
    const { map, marker } = drawn.current!;
    marker.setLngLat({ lat, lng });
    if (!map.getBounds().contains({ lat, lng })) map.setCenter({ lat, lng });
  }, [lat, lng]);

  const painted = useRef(palette);
  useEffect(() => {
    if (painted.current === palette) return;
    painted.current = palette;
    drawn.current!.map.setStyle(styleOf(palette), {
      transformStyle: (before, next) => ({ ...next, sources: (before ?? next).sources }),
    });
  }, [palette]);

  return <div ref={container} aria-busy style={{ flex: 1, color: palette.primary }} />;
}
