export interface Point {
  lat: number;
  lng: number;
}

/** A town from the bundled list, optionally narrowed to a venue line and an exact pin. */
export interface Place extends Point {
  placeId: string;
  /** The venue line followed by the town's label. */
  formattedAddress: string;
  city: string;
  countryCode: string;
  timeZone: string;
  venue: string;
  town: Point & { label: string };
}
