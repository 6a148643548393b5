// Importing this module first gives a test file the globals of a phone instead of Node's.

const { URL, URLSearchParams } = jest.requireActual('react-native/Libraries/Blob/URL');

function deleteProperties(target, names) {
  for (const name of names) {
    Reflect.deleteProperty(target, name);
  }
}

deleteProperties(globalThis, ['crypto', 'navigator', 'structuredClone']);
deleteProperties(Array.prototype, ['toSorted']);
deleteProperties(Intl, [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]);

Object.assign(globalThis, {
  navigator: { product: 'ReactNative' },
  RN$Bridgeless: true,
  RN$registerCallableModule: jest.fn(),
  URL,
  URLSearchParams,
});
