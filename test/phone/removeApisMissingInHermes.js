// The built-ins that Node has and the Hermes of React Native 0.86 lacks.
const MISSING_INTL_APIS = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];

for (const name of MISSING_INTL_APIS) delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
