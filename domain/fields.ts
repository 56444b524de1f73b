import * as v from 'valibot';
import { placeAt } from './geo';
import { CURRENCIES, depositOf, MAX_AMOUNT } from './money';
import { rule } from './refusals';
import { isTimeZone } from './time';

/** Counts as people do: an emoji or a Chinese character is one. */
export const lengthOf = (value: string) => [...value].length;

/** Trimmed text of `min` to `max` characters. */
export const text = (min: number, max: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.minLength(Math.min(min, 1), rule('required')),
    v.maxCodePoints(max, rule('too_long', max)),
    v.minCodePoints(min, rule('too_short', min)),
  );

export const wholeNumber = (min: number, max: number) =>
  v.pipe(
    v.number(rule('not_whole')),
    v.integer(rule('not_whole')),
    v.minValue(min, rule('too_small', min)),
    v.maxValue(max, rule('too_large', max)),
  );

export const listOf = <Item extends v.GenericSchema>(item: Item, max: number) =>
  v.pipe(v.array(item), v.maxLength(max, rule('too_many', max)));

export const oneOf = <const Options extends readonly string[]>(options: Options) =>
  v.picklist(options, rule('choose_one'));

/** Letters and digits only, so ids can be joined into other ids and never form a path. */
export const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{1,64}$/));
export const needId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{1,64}-[A-Za-z0-9]{1,64}$/));

export const instant = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(Date.UTC(2100, 0), rule('time_invalid')),
);
export const timeZone = v.pipe(
  v.string(),
  v.maxLength(64),
  v.check(isTimeZone, rule('time_zone_unknown')),
);
export const currency = oneOf(CURRENCIES);

/** Whole minor units, zero included. */
export const amount = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0, rule('amount_negative')),
  v.maxValue(MAX_AMOUNT, rule('amount_too_large')),
);
export const positiveAmount = v.pipe(amount, v.minValue(1, rule('amount_zero')));
export const price = v.pipe(
  positiveAmount,
  v.check(minor => depositOf(minor) > 0, rule('price_too_small')),
);

const coordinates = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};
export const point = v.strictObject(coordinates);

export const ADDRESS_MAX = 300;

export const place = v.pipe(
  v.strictObject(
    {
      ...coordinates,
      placeId: text(1, 64),
      formattedAddress: v.string(),
      city: text(1, ADDRESS_MAX),
      countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
      timeZone,
      venue: text(0, ADDRESS_MAX),
      town: v.strictObject({ ...coordinates, label: text(1, ADDRESS_MAX) }),
    },
    rule('place_required'),
  ),
  v.transform(value => placeAt(value, value.venue, value)),
  v.check(value => lengthOf(value.formattedAddress) <= ADDRESS_MAX, rule('too_long', ADDRESS_MAX)),
);
