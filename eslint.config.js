const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-share',
];

/** Each layer may import only from the layers that follow it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['redux'],
  ['services'],
  ['utils'],
];

function createImportRule({ higherLayers = [], allowsNative = false } = {}) {
  const patterns = [
    {
      regex: '^(\\.\\.?/)+(dev|test|e2e|bench|server)/',
      message: 'Shipped code must not import development or server code.',
    },
    {
      regex: '^(lodash|lucide-react-native)$',
      allowTypeImports: true,
      message:
        'Import the single function or icon: Metro bundles whole modules.',
    },
    ...higherLayers.map(layer => ({
      regex: `^(\\.\\./)+${layer}(/|$)`,
      message: `This layer must not import from src/${layer}.`,
    })),
  ];
  if (!allowsNative) {
    patterns.push({
      group: [...NATIVE_ONLY_PACKAGES, '**/adapters/native/**'],
      message: 'Use the adapter interface in src/adapters/types.ts.',
    });
  }
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  {
    ignores: [
      'server/',
      'build/',
      'android/',
      'ios/',
      'vendor/',
      'screenshots/',
      'test-results/',
      'playwright-report/',
      '**/*.generated.ts',
    ],
  },
  // The project has no Flow code, so JavaScript files use the default parser.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: createImportRule(),
  },
  ...LAYERS.map((layers, index) => ({
    files: layers.map(layer => `src/${layer}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: createImportRule({ higherLayers: LAYERS.slice(0, index).flat() }),
  })),
  {
    files: ['index.js', 'src/adapters/native/**'],
    ignores: TEST_FILES,
    rules: createImportRule({ allowsNative: true }),
  },
];
