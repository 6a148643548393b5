// A module may import its own layer and those after it.
const APP_LAYERS = [
  '^(bench|test)/',
  '^dev/',
  '^(index\\.js$|web/)',
  '^src/App\\.tsx$',
  '^src/navigation/',
  '^src/screens/',
  '^src/components/templates/',
  '^src/components/organisms/',
  '^src/components/molecules/',
  '^src/components/atoms/',
  '^src/hooks/',
  '^src/runtime/',
  '^src/store/',
  '^src/(data|sockets)/',
  '^src/platform/',
  '^src/(assets|types)/',
  '^translations/',
  '^domain/',
];
const SERVER_LAYERS = [
  '^server/((app|cli|main|services)\\.ts$|commands/)',
  '^server/features/',
  '^server/(core|db|http|mail|realtime|routing)/',
];

const SHIPPED_CODE = '^(index\\.js$|(domain|server|src|translations|web)/)';
const UNIT_TESTS = '/__tests__/';

const NATIVE_ONLY_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/geolocation',
  '@react-native-documents/picker',
  '@rnmapbox/maps',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
];
const CROSS_PLATFORM_DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-localize',
];

function createPackagePattern(packageNames) {
  return `^node_modules/(${packageNames.join('|')})/`;
}

function createLayerRules(layers) {
  return layers.slice(1).map((layer, index) => ({
    name: 'no-upward-import',
    comment: 'Imports point down the list of layers in .dependency-cruiser.mjs.',
    from: { path: layer, pathNot: UNIT_TESTS },
    to: { path: layers.slice(0, index + 1) },
  }));
}

const rules = [
  ...createLayerRules(APP_LAYERS),
  ...createLayerRules(SERVER_LAYERS),
  { name: 'no-circular-import', from: {}, to: { circular: true } },
  {
    name: 'no-unresolved-import',
    comment: 'An import that does not resolve escapes every other rule.',
    from: {},
    // pdfmake/interfaces exists only in @types/pdfmake, where the resolver does not look.
    to: { couldNotResolve: true, pathNot: '^pdfmake/interfaces$' },
  },
  {
    name: 'no-dev-code-in-shipped-code',
    from: { path: SHIPPED_CODE, pathNot: UNIT_TESTS },
    to: { path: ['^(bench|dev|test)/', UNIT_TESTS] },
  },
  {
    name: 'no-dev-dependency-in-shipped-code',
    from: { path: SHIPPED_CODE, pathNot: [UNIT_TESTS, '\\.d\\.ts$'] },
    to: { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-server-code-outside-server',
    from: { path: SHIPPED_CODE, pathNot: ['^server/', UNIT_TESTS] },
    to: { path: '^server/' },
  },
  {
    name: 'no-node-builtin-outside-server',
    from: { path: SHIPPED_CODE, pathNot: ['^server/', UNIT_TESTS] },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'no-app-code-outside-app',
    from: { path: '^(domain|server|translations)/', pathNot: UNIT_TESTS },
    to: { path: '^(index\\.js$|(src|web)/)' },
  },
  {
    name: 'ui-reaches-state-through-hooks',
    from: { path: '^src/(components|screens)/', pathNot: UNIT_TESTS },
    to: {
      dependencyTypesNot: ['type-only'],
      path: [
        '^src/(data|runtime|sockets|store)/',
        createPackagePattern(['@tanstack/react-query', 'axios', 'react-redux', 'socket.io-client']),
      ],
    },
  },
  {
    name: 'only-entries-import-phone-adapters',
    from: { path: SHIPPED_CODE, pathNot: ['^index\\.js$', '^src/platform/phone/', UNIT_TESTS] },
    to: { path: '^src/platform/phone/' },
  },
  {
    name: 'only-entries-import-browser-adapters',
    from: { path: SHIPPED_CODE, pathNot: ['^web/', '^src/platform/browser/', UNIT_TESTS] },
    to: { path: '^src/platform/browser/' },
  },
  {
    name: 'native-packages-only-in-phone-adapters',
    from: { pathNot: ['^src/platform/phone/', '^test/support/native/'] },
    to: { path: createPackagePattern(NATIVE_ONLY_PACKAGES) },
  },
  {
    name: 'device-packages-only-in-adapters',
    from: { path: SHIPPED_CODE, pathNot: '^src/platform/' },
    to: { path: createPackagePattern(CROSS_PLATFORM_DEVICE_PACKAGES) },
  },
  {
    name: 'maplibre-only-in-browser-adapters',
    from: { pathNot: '^(dev|src/platform/browser)/' },
    to: { path: createPackagePattern(['maplibre-gl']) },
  },
  {
    name: 'no-dom-renderer-in-app',
    from: { path: '^src/', pathNot: '^src/platform/browser/' },
    to: { path: createPackagePattern(['react-dom', 'react-native-web']) },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      exportsFields: ['exports'],
      mainFields: ['module', 'main', 'types'],
    },
    exclude: { path: '^(\\.cache|\\.demo|android|coverage|data|dist|ios|test-results|vendor)/' },
    preserveSymlinks: true,
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
