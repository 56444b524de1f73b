import path from 'node:path';
import { memoize } from 'es-toolkit';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Place, Point } from '../../../domain/model/place';
import { Columns, type Texts } from './columns';
import { NameTable, type Name } from './nameTable';

export const PLACES_FOLDER = 'places';

/** Coordinates are stored as whole numbers, to the five decimals that GeoNames gives. */
const PER_DEGREE = 100_000;
const AREA_LEVELS = 3;

/** A county, a region or a country. */
export interface AreaRecord {
  label: string;
  names: Name[];
  isCountry: boolean;
}

export interface TownRecord extends Pick<
  Place,
  'placeId' | 'city' | 'countryCode' | 'timeZone' | 'lat' | 'lng'
> {
  names: Name[];
  population: number;
  /** How likely the town is to be the one meant, in powers of ten. */
  renown: number;
  /** Positions in the list of areas. */
  areas: [county: number, region: number, country: number];
  /** Whether only the county tells the town from a namesake in its region. */
  needsCounty: boolean;
}

/** The bundled towns of the world. A town is known by its position in the list. */
export class Gazetteer {
  readonly townNames: NameTable;
  readonly areaNames: NameTable;
  readonly populations: Uint32Array;
  readonly renown: Float32Array;
  /** By area: 1 for a country. */
  readonly isCountry: Uint8Array;
  private readonly facts: Texts;
  private readonly areaLabels: Texts;
  private readonly areas: Uint32Array;
  private readonly centres: Int32Array;
  private readonly tree: KDBush;

  constructor(folder: string) {
    const columns = new Columns(folder);
    this.townNames = new NameTable(columns, 'townNames');
    this.areaNames = new NameTable(columns, 'areaNames');
    this.facts = columns.readTexts('facts');
    this.areaLabels = columns.readTexts('areaLabels');
    this.populations = new Uint32Array(columns.read('populations'));
    this.renown = new Float32Array(columns.read('renown'));
    this.isCountry = new Uint8Array(columns.read('isCountry'));
    this.areas = new Uint32Array(columns.read('areas'));
    this.centres = new Int32Array(columns.read('centres'));
    this.tree = KDBush.from(columns.read('tree'));
  }

  static write(folder: string, towns: TownRecord[], areas: AreaRecord[]): void {
    const columns = new Columns(folder);
    const each = <Row, Field extends keyof Row>(rows: Row[], field: Field) =>
      rows.map(row => row[field]);
    const facts = towns.map(({ placeId, city, countryCode, timeZone, needsCounty }) =>
      [placeId, city, countryCode, timeZone, needsCounty ? 'county' : ''].join('\t'),
    );
    const centres = towns.flatMap(({ lat, lng }) => [lat * PER_DEGREE, lng * PER_DEGREE]);
    const tree = new KDBush(towns.length, undefined, Float32Array);
    towns.forEach(({ lat, lng }) => tree.add(lng, lat));

    NameTable.write(columns, 'townNames', each(towns, 'names'));
    NameTable.write(columns, 'areaNames', each(areas, 'names'));
    columns.writeTexts('facts', facts);
    columns.writeTexts('areaLabels', each(areas, 'label'));
    columns.write('populations', Uint32Array.from(each(towns, 'population')));
    columns.write('renown', Float32Array.from(each(towns, 'renown')));
    columns.write('isCountry', Uint8Array.from(each(areas, 'isCountry'), Number));
    columns.write('areas', Uint32Array.from(each(towns, 'areas').flat()));
    columns.write('centres', Int32Array.from(centres, Math.round));
    columns.write('tree', new Uint8Array(tree.finish().data));
  }

  centreOf(town: number): Point {
    const { centres } = this;
    return { lat: centres[2 * town]! / PER_DEGREE, lng: centres[2 * town + 1]! / PER_DEGREE };
  }

  areasOf(town: number): Uint32Array {
    return this.areas.subarray(AREA_LEVELS * town, AREA_LEVELS * (town + 1));
  }

  /** The town as a place, pinned at its centre. */
  placeOf(town: number): Place {
    const facts = this.facts.at(town).split('\t');
    const [placeId = '', city = '', countryCode = '', timeZone = '', needsCounty] = facts;
    const [county, ...wider] = Array.from(this.areasOf(town), this.areaLabels.at);
    const label = [...new Set([city, needsCounty && county, ...wider])].filter(Boolean).join(', ');
    const centre = this.centreOf(town);
    const address = { formattedAddress: label, venue: '', town: { ...centre, label } };
    return { placeId, city, countryCode, timeZone, ...centre, ...address };
  }

  /** The nearest towns that have at least `people` inhabitants, nearest first. */
  nearest({ lat, lng }: Point, limits: { count: number; people: number; km: number }): number[] {
    const isLargeEnough = (town: number) => this.populations[town]! >= limits.people;
    return around(this.tree, lng, lat, limits.count, limits.km, isLargeEnough);
  }
}

/** Reads the index on first use, so a function that never looks up a place never holds it. */
export const gazetteerIn = memoize(
  (dataFolder: string) => new Gazetteer(path.join(dataFolder, PLACES_FOLDER)),
);
