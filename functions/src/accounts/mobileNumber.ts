import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Reads a mobile number as people type it. One with no country code belongs to `homeCountry`. */
export function readMobileNumber(typed: string, homeCountry: string) {
  const country = isSupportedCountry(homeCountry) ? homeCountry : undefined;
  // Most of the world writes 00 for the plus, also after moving to where that does not dial.
  return [typed, typed.replace(/^\D*00/, '+')]
    .map(spelling => parsePhoneNumberFromString(spelling, country))
    .find(number => number?.isValid() && !number.ext);
}
