import { countBy } from 'es-toolkit';
import { Gazetteer, type AreaRecord, type TownRecord } from '../../src/places/gazetteer';
import { areasByCode } from './areas';
import { readGeoNames } from './geoNames';
import { initialsOf, namesOf } from './names';

/** GeoNames' codes for historical, abandoned and destroyed places. */
const GONE = ['PPLH', 'PPLQ', 'PPLW'];
const UNKNOWN_AREA: AreaRecord = { label: '', names: [] };
/** Stands in for a population that GeoNames does not know. */
const FEWEST_PEOPLE = 300;

/** A town that has a name in many languages is better known than its size suggests. */
const renownOf = (population: number, spellings: number) =>
  Math.log10(Math.max(population, FEWEST_PEOPLE)) + Math.log10(1 + spellings) / 2;

/** Writes the index of GeoNames' towns into a folder. */
export function writeTowns(folder: string): void {
  const rows = readGeoNames().filter(({ featureCode }) => !GONE.includes(featureCode));
  const areas = new Map([['', UNKNOWN_AREA], ...areasByCode()]);
  const positions = new Map([...areas.keys()].map((code, position) => [code, position]));
  const areaAt = (...codes: unknown[]) => positions.get(codes.join('.')) ?? 0;
  const nameInRegion = (row: (typeof rows)[number]) =>
    [row.name, row.regionCode, row.countryCode].join();
  const namesakes = countBy(rows, nameInRegion);

  const towns = rows.map((row): TownRecord => {
    const { name, countryCode, regionCode, countyCode, population, spellings } = row;
    const isAirportCode = (spelling: string) =>
      /^[A-Z]{3}$/.test(spelling) && spelling !== initialsOf(name);
    return {
      placeId: row.id,
      city: name,
      countryCode,
      timeZone: row.timeZone,
      lat: row.lat,
      lng: row.lng,
      names: namesOf({
        main: [...new Set([name, row.asciiName])],
        other: spellings.filter(spelling => !isAirportCode(spelling)),
        codes: spellings.filter(isAirportCode),
      }),
      population,
      renown: renownOf(population, spellings.length),
      areas: [
        areaAt(countryCode, regionCode, countyCode),
        areaAt(countryCode, regionCode),
        areaAt(countryCode),
      ],
      needsCounty: namesakes[nameInRegion(row)]! > 1,
    };
  });
  Gazetteer.write(folder, towns, [...areas.values()]);
}
