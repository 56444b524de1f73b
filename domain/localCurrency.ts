import { countries, type TCountryCode } from 'countries-list';
import { CURRENCIES } from './money';

/** The currency that a form starts with for someone in this country. */
export function currencyOfCountry(countryCode: string): string {
  const used: string[] = countries[countryCode as TCountryCode]?.currency ?? [];
  return used.find(code => CURRENCIES.includes(code)) ?? 'USD';
}
