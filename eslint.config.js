const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const LAYERS = [
  'domain',
  'services',
  'store',
  'hooks',
  'screens',
  'navigation',
];
const SCREEN_AREAS = require('node:fs').readdirSync(`${__dirname}/src/screens`);

const importZones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
  })),
  {
    target: './src/components',
    from: LAYERS.slice(1).map((layer) => `./src/${layer}`),
  },
  ...SCREEN_AREAS.map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [...new Set([`./${area}`, './shared'])],
  })),
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const missingInHermes = [
  { property: 'toSorted' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['dist', 'server', '**/.expo', 'src/services/api/generated']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // TypeScript makes these checks, and is faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These load modules conditionally or inside a jest.mock factory.
    files: ['dev/index.tsx', 'dev/phoneServices.ts', 'test/setupNative.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': ['error', ...missingInHermes],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon by its path; the index adds 2.7 MB.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
]);
