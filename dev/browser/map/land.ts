import { once } from 'es-toolkit';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import atlasUrl from 'world-atlas/countries-10m.json?url';
import type { Box } from '../../../domain/geo';

interface Land extends Box {
  rings: Position[][];
}

/** Carries a ring on past longitude 180, which would otherwise be drawn back across the world. */
function unwrapped(ring: Position[]): Position[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}

function landOf(polygon: Position[][]): Land {
  const rings = polygon.map(unwrapped);
  const lngs = rings[0]!.map(([lng = 0]) => lng);
  const lats = rings[0]!.map(([, lat = 0]) => lat);
  const [minLng, maxLng] = [Math.min(...lngs), Math.max(...lngs)];
  return { rings, minLng, maxLng, minLat: Math.min(...lats), maxLat: Math.max(...lats) };
}

const allLand = once(async () => {
  const atlas: Parameters<typeof feature>[0] = await (await fetch(atlasUrl)).json();
  const countries = feature(atlas, atlas.objects.countries!) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return countries.features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map(landOf);
});

/** The mainlands and islands that reach into a box. Drawing the whole atlas takes seconds. */
export async function landIn(box: Box): Promise<MultiPolygon> {
  const reachesIn = (land: Land) =>
    land.maxLat >= box.minLat &&
    land.minLat <= box.maxLat &&
    [-360, 0, 360].some(
      turn => land.maxLng + turn >= box.minLng && land.minLng + turn <= box.maxLng,
    );
  const coordinates = (await allLand()).filter(reachesIn).map(({ rings }) => rings);
  return { type: 'MultiPolygon', coordinates };
}
