import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapView, StyleSpecification } from 'maplibre-gl';
import type { Place } from '../../../domain/model/place';
import { townsAround } from '../../../src/services/api/places';
import { FONTS, type Palette } from '../../../src/theme/tokens';
import { landIn } from './land';

function featuresOf(towns: Place[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: towns.map(({ city, lat, lng }, rank) => ({
      type: 'Feature',
      properties: { city, rank },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

/** With no `glyphs` address, MapLibre draws the labels in the page's own font. */
export function styleOf(palette: Palette): StyleSpecification {
  const empty = { type: 'geojson', data: featuresOf([]) } as const;
  return {
    version: 8,
    sources: { land: empty, towns: empty },
    transition: { duration: 0 },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: { 'background-color': palette.primary, 'background-opacity': 0.35 },
      },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': palette.card } },
      {
        id: 'borders',
        type: 'line',
        source: 'land',
        paint: { 'line-color': palette.quiet, 'line-opacity': 0.4 },
      },
      {
        id: 'centres',
        type: 'circle',
        source: 'towns',
        paint: { 'circle-color': palette.secondary, 'circle-radius': 2.5 },
      },
      {
        id: 'names',
        type: 'symbol',
        source: 'towns',
        layout: {
          'symbol-sort-key': ['get', 'rank'],
          'text-field': ['get', 'city'],
          'text-font': [FONTS.regular],
          'text-size': ['case', ['==', ['get', 'rank'], 0], 15, 12],
          'text-anchor': 'top',
          'text-offset': [0, 0.4],
        },
        paint: {
          'text-color': palette.text,
          'text-halo-color': palette.card,
          'text-halo-width': 1,
        },
      },
    ],
  };
}

/** Draws the land and the towns around the middle of the map. */
export function drawScenery(map: MapView): Promise<unknown> {
  const { lat, lng } = map.getCenter().wrap();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  // A margin, so that land is there while the map is being dragged.
  const [wide, high] = [2 * (east - west), 2 * (north - south)];
  const box = {
    minLng: west - wide,
    maxLng: east + wide,
    minLat: south - high,
    maxLat: north + high,
  };
  const source = (id: string) => map.getSource<GeoJSONSource>(id);
  // Offline the map goes without scenery, and the pin still works.
  return Promise.allSettled([
    landIn(box).then(land => source('land')?.setData(land)),
    townsAround({ lat, lng }).then(towns => source('towns')?.setData(featuresOf(towns))),
  ]);
}
