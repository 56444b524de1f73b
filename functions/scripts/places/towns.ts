import { countBy, uniq } from 'es-toolkit';
import { Gazetteer, type AreaRecord, type TownRecord } from '../../src/places/gazetteer';
import { areasByCode } from './areas';
import { readGeoNames, type GeoName } from './geoNames';
import { initialsOf, namesOf } from './names';
import { withAreaCodes } from './recode';

/** GeoNames' codes for historical, abandoned and destroyed places. */
const GONE = ['PPLH', 'PPLQ', 'PPLW'];
const UNKNOWN_AREA: AreaRecord = { label: '', names: [], isCountry: false };
/** Stands in for a population that GeoNames does not know. */
const FEWEST_PEOPLE = 300;
/** A city with this population is also indexed by its initials: "KL" for Kuala Lumpur. */
const MIN_POPULATION_FOR_INITIALS = 1_000_000;

/** A town that has a name in many languages is better known than its size suggests. */
const renownOf = (population: number, spellings: number) =>
  Math.log10(Math.max(population, FEWEST_PEOPLE)) + Math.log10(1 + spellings) / 2;

function getTownNames({ name, asciiName, spellings, population }: GeoName) {
  const isAirportCode = (spelling: string) =>
    /^[A-Z]{3}$/.test(spelling) && spelling !== initialsOf(name);
  const withoutCity = spellings.filter(spelling => `${spelling} City` === name);
  const initials = population >= MIN_POPULATION_FOR_INITIALS ? [initialsOf(name)] : [];
  return namesOf({
    main: uniq([name, asciiName, ...withoutCity]),
    other: spellings.filter(spelling => !isAirportCode(spelling)),
    codes: [...spellings.filter(isAirportCode), ...initials],
  });
}

/** Writes the index of GeoNames' towns into a folder. */
export function writeTowns(folder: string): void {
  const coded = withAreaCodes(readGeoNames().filter(row => !GONE.includes(row.featureCode)));
  const areas = new Map([['', UNKNOWN_AREA], ...areasByCode()]);
  const positions = new Map([...areas.keys()].map((code, position) => [code, position]));
  const areaAt = (code: string) => positions.get(code) ?? 0;
  const namesakes = countBy(coded, ({ row, region }) => `${region} ${row.name}`);

  const towns = coded.map(({ row, region, county }): TownRecord => ({
    placeId: row.id,
    city: row.name,
    countryCode: row.countryCode,
    timeZone: row.timeZone,
    lat: row.lat,
    lng: row.lng,
    names: getTownNames(row),
    population: row.population,
    renown: renownOf(row.population, row.spellings.length),
    areas: [
      areaAt(county.startsWith(`${region}.`) ? county : ''),
      areaAt(region),
      areaAt(row.countryCode),
    ],
    needsCounty: namesakes[`${region} ${row.name}`]! > 1,
  }));
  Gazetteer.write(folder, towns, [...areas.values()]);
}
