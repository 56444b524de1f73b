// Takes away what Node has and Hermes lacks on at least one platform.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
for (const name of ['formatToParts', 'formatRange', 'formatRangeToParts']) {
  delete Intl.NumberFormat.prototype[name];
  delete Intl.DateTimeFormat.prototype[name];
}
delete Array.prototype.toSorted;
delete globalThis.structuredClone;
delete globalThis.crypto;
