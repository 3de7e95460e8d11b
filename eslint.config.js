import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_LAYERS = {
  app: ['ui', 'state', 'core', 'theme'],
  ui: ['state', 'core', 'theme'],
  state: ['core'],
  core: [],
  theme: [],
};

const zones = [
  { target: 'domain/src', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
  ...Object.entries(APP_LAYERS).flatMap(([layer, allowed]) =>
    Object.keys(APP_LAYERS)
      .filter((other) => other !== layer && !allowed.includes(other))
      .map((other) => ({ target: `mobile/${layer}`, from: `mobile/${other}` })),
  ),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'mobile/{public,android,ios}']),
  expo,
  { rules: typescript.configs.strict.at(-1).rules, files: ['**/*.{ts,tsx}'] },
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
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
