// Lint rules against what Node and browsers have, but Hermes, the phones' JavaScript engine, lacks.
// No test here would notice. The lists follow lib/VM/JSLib and doc/IntlAPIs.md in the source of
// Hermes 250829098, which React Native 0.86 uses, less what Expo adds.
const message = 'Hermes, which runs this code on phones, does not have it.';

const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'crypto',
  'DisposableStack',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
];

// TypeScript accepts these everywhere, because the web build shares its settings.
const BROWSER_GLOBALS = [
  'addEventListener',
  'AudioContext',
  'BroadcastChannel',
  'document',
  'history',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'Notification',
  'sessionStorage',
  'window',
];

const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['rawJSON'],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = ['getOrInsert', 'getOrInsertComputed', 'toBase64', 'toHex', 'toSorted'];

const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

const MISSING_SYNTAX = [
  // `Object.keys(x)` gives an array. With no argument, as in `map.keys()`, it is an iterator.
  `MemberExpression[property.name=${ITERATOR_HELPER}][object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/]`,
  `MemberExpression[property.name=${ITERATOR_HELPER}][object.callee.property.name='matchAll']`,
  'Literal[regex.flags=/v/]',
  'VariableDeclaration[kind=/using/]',
];

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message })),
    ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Use it in a .web file only.' })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
  'no-restricted-syntax': ['error', ...MISSING_SYNTAX.map((selector) => ({ selector, message }))],
};
