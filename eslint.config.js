import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'test-support/**', 'e2e/**'];
const FEATURES = ['auth', 'cases', 'photos', 'live', 'statistics', 'admin', 'alerts', 'ledger'];
const server = (...folders) => folders.map((folder) => `server/src/${folder}`);
const mobile = (...folders) => folders.map((folder) => `mobile/${folder}`);

/** What each folder may import, besides itself and packages. docs/architecture.md gives the reasons. */
const MAY_IMPORT = {
  'domain/src': [],
  'client/src': ['domain'],
  'server/src/db': [...server('platform'), 'domain'],
  'server/src/platform': [...server('db'), 'domain'],
  ...Object.fromEntries(
    FEATURES.map((name) => [`server/src/${name}`, [...server('db', 'platform'), 'domain']]),
  ),
  'server/src/photos': [...server('cases', 'db', 'platform'), 'domain'],
  'server/src/statistics': [...server('cases', 'db', 'platform'), 'domain'],
  'server/src/erasure': [...server('admin', 'cases', 'photos', 'db', 'platform'), 'domain'],
  'server/src/audit': [...server('cases', 'photos', 'db', 'platform'), 'domain'],
  'server/src': ['domain'],
  'mobile/lib': ['domain'],
  'mobile/store': [...mobile('lib'), 'client', 'domain'],
  'mobile/components': [...mobile('lib'), 'domain'],
  'mobile/app': [...mobile('components', 'store', 'lib'), 'client', 'domain'],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: '.',
  except: [
    target,
    ...allowed,
    'node_modules',
    'mobile/node_modules',
    'server/node_modules',
    'mobile/assets',
    'package.json',
  ],
  message: `${target} may import only: ${allowed.join(', ') || 'packages'}.`,
}));

const NOT_ON_HERMES = 'Hermes lacks this, so it would pass the tests and crash on a phone.';
const hermesBans = [
  ...['toSorted', 'throwIfAborted', 'isWellFormed'].map((property) => ({ property })),
  { object: 'Array', property: 'fromAsync' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((ban) => ({ ...ban, message: NOT_ON_HERMES }));

const USE_COMMON_CONTROLS =
  'Use a control from components/common, which ignores the second tap of a double tap.';
const ONE_CLOCK = 'Take the time from the injected clock.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.trial/', 'test-results/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo] },
  { ignores: ['mobile/**'], plugins: { import: importPlugin } },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['{domain,client}/src/**', 'mobile/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...hermesBans],
      'no-restricted-globals': ['error', { name: 'crypto', message: NOT_ON_HERMES }],
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
    },
  },
  {
    files: ['mobile/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            'node:*',
            '@vehicle-cases/domain/calendar',
            '@vehicle-cases/domain/deadline',
            '@vehicle-cases/client/memory',
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/{app,components}/**'],
    ignores: ['mobile/components/common/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/^(Pressable|Touchable|Button|IconButton|FAB|List$|Chip)/]',
          message: USE_COMMON_CONTROLS,
        },
      ],
    },
  },
  {
    files: ['domain/src/**', ...server(...FEATURES).map((folder) => `${folder}/**`)],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: ONE_CLOCK },
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: ONE_CLOCK },
      ],
    },
  },
  {
    files: ['**/*.cjs', 'mobile/**/*.js', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
