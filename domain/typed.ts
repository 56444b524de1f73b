import * as v from 'valibot';
import { parseAmount } from './money';
import { rule, type RefusalCode } from './refusals';
import { venueTimeToInstant } from './time';

// Schemas that read a form's text, then hold it to the same rule that the server applies.

function reading<Output>(
  read: (text: string) => number | null | RefusalCode,
  then: v.GenericSchema<unknown, Output>,
) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue }): unknown => {
      const value = read(dataset.value);
      if (typeof value === 'string') addIssue({ message: rule(value) });
      return value;
    }),
    then,
  );
}

/** An amount. An empty field is null where `then` allows that. */
export function typedAmount<Output>(
  then: v.GenericSchema<unknown, Output>,
  currency: string,
  locale: string,
) {
  return reading(text => {
    const parsed = parseAmount(text, currency, locale);
    if (parsed.ok) return parsed.minor;
    return parsed.reason === 'amount_empty' && v.is(then, null) ? null : parsed.reason;
  }, then);
}

/** A whole number, with or without separators between its thousands. */
export function typedCount<Output>(then: v.GenericSchema<unknown, Output>) {
  return reading(text => {
    const figure = text.normalize('NFKC').trim();
    if (!figure) return 'required';
    return /^(\d+|\d{1,3}([\s.,'’]\d{3})+)$/.test(figure)
      ? Number(figure.replace(/\D/g, ''))
      : 'not_whole';
  }, then);
}

/** A venue time, as YYYY-MM-DDTHH:mm. */
export function typedTime<Output>(then: v.GenericSchema<unknown, Output>, timeZone: string) {
  return reading(local => {
    const time = venueTimeToInstant(local, timeZone);
    return time.ok ? time.epochMs : time.reason;
  }, then);
}
