import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const APP_LAYERS = {
  app: ['ui', 'state', 'core', 'theme'],
  ui: ['state', 'core', 'theme'],
  state: ['core'],
  core: [],
  theme: [],
};

const SERVER_LAYERS = {
  cli: ['leader', 'alerts', 'verify', 'chance', 'feeds', 'push', 'store', 'radar'],
  http: ['alerts', 'runs', 'chance', 'feeds', 'push', 'store', 'tiles', 'radar'],
  leader: ['alerts', 'runs', 'feeds', 'store'],
  alerts: ['runs', 'push', 'store', 'nowcast'],
  runs: ['chance', 'feeds', 'store', 'tiles', 'nowcast', 'radar'],
  verify: ['chance', 'feeds', 'tiles', 'nowcast', 'radar'],
  chance: ['tiles', 'nowcast', 'radar'],
  feeds: ['radar'],
  tiles: ['radar'],
  nowcast: ['radar'],
  push: [],
  store: [],
  radar: [],
};

/** Each folder may import only the folders listed for it. */
const zonesOf = (root, layers) =>
  Object.entries(layers).flatMap(([layer, allowed]) =>
    Object.keys(layers)
      .filter((other) => other !== layer && !allowed.includes(other))
      .map((other) => ({ target: `${root}/${layer}`, from: `${root}/${other}` })),
  );

const zones = [
  { target: 'domain/src', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
  { target: 'server/src', from: 'server/tests' },
  { target: 'mobile/ui/kit', from: 'mobile/ui', except: ['./kit'] },
  ...zonesOf('mobile', APP_LAYERS),
  ...zonesOf('server/src', SERVER_LAYERS),
];

const NOT_IN_HERMES = 'Hermes lacks this: it passes the tests and throws on a phone.';

/** As of Hermes 250829098, which React Native 0.86 ships. Expo fills none of these in. */
const HERMES_LACKS = {
  statics: {
    Object: ['groupBy'],
    Map: ['groupBy'],
    Array: ['fromAsync'],
    Promise: ['withResolvers', 'try'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  },
  methods:
    'toSorted|isWellFormed|toWellFormed|union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom',
  iteratorMethods: 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find',
};

const hermesRules = {
  'no-restricted-globals': ['error', { name: 'Iterator', message: NOT_IN_HERMES }],
  'no-restricted-properties': [
    'error',
    ...Object.entries(HERMES_LACKS.statics).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: NOT_IN_HERMES })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      // zod has a `union` and an `intersection` of its own.
      `CallExpression > MemberExpression.callee[property.name=/^(${HERMES_LACKS.methods})$/][object.name!='z']`,
      `MemberExpression[property.name=/^(${HERMES_LACKS.iteratorMethods})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']`,
    ].map((selector) => ({ selector, message: NOT_IN_HERMES })),
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'mobile/{public,android,ios}']),
  expo,
  { rules: typescript.configs.strict.at(-1).rules, files: ['**/*.{ts,tsx}'] },
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'ignore',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Indexing a typed array inside its bounds needs the assertion.
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: [
      '{domain,server}/src/**/*.ts',
      'scripts/**/*.ts',
      'mobile/{app,ui,state,core,theme}/**/*.{ts,tsx}',
    ],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['domain/src/**', 'mobile/{app,ui,state,core,theme}/**'], rules: hermesRules },
  {
    files: ['{domain,server}/src/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/store/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['selectFrom', 'insertInto', 'updateTable', 'deleteFrom'].map((property) => ({
          property,
          message: 'SQL belongs in store/.',
        })),
      ],
    },
  },
  {
    files: ['domain/src/**', 'mobile/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-native|@expo|node:)',
              message: 'This folder is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
);
