// Removes what Node has and Hermes or React Native lacks on at least one platform.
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
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.structuredClone;
delete globalThis.crypto;
delete globalThis.TextDecoder;

// Hermes accepts only the time zone names that the system lists, and iOS lists Asia/Calcutta.
Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locales, options) {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Unknown timeZone Asia/Kolkata');
    super(locales, options);
  }
};

globalThis.Blob = class extends Blob {
  constructor(parts = [], options) {
    if (parts.some(part => part instanceof ArrayBuffer || ArrayBuffer.isView(part))) {
      throw new Error('React Native cannot create a Blob from an ArrayBuffer or a typed array');
    }
    super(parts, options);
  }
};
