import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const barImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const zone = (target, from, message) => ({ target, from, message });

// Jest and Chromium have these, so only this list would notice.
const MISSING_ON_PHONES = `toSorted groupBy withResolvers fromAsync difference isSubsetOf
  RelativeTimeFormat ListFormat PluralRules Segmenter formatToParts`.split(/\s+/);

export default defineConfig([
  globalIgnores(['build', 'data', 'test-results', 'frontend/{.expo,android,ios}']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      // Imports run one way.
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            zone('rules', ['backend', 'frontend'], 'The rules depend on nothing.'),
            zone('backend', 'frontend', 'The API does not use the app.'),
            zone('frontend', 'backend', 'The app reaches the API over HTTP.'),
            zone('backend/database', ['backend/services', 'backend/routes'], 'Queries are lowest.'),
            zone('backend/services', 'backend/routes', 'Services know no HTTP.'),
            zone('backend/routes', 'backend/database', 'Routes call services.'),
            zone(
              ['api', 'queue', 'storage', 'theme', 'utils'].map((folder) => `frontend/${folder}`),
              ['frontend/app', 'frontend/components'],
              'Screens use these, and not the other way round.',
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', '{backend,bench,e2e,scripts}/**', 'rules/test/**', 'frontend/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**'],
    // Playwright's fixtures call `use`, which is not React's.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['frontend/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['{frontend,rules}/**'],
    ignores: ['*/test/**'],
    rules: {
      ...barImports({ group: ['**/standIn'], message: 'The stand-in is for tests.' }),
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_PHONES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['rules/**'],
    ignores: ['rules/test/**'],
    rules: {
      ...barImports({ regex: '^(?!\\.|zod$)', message: 'The rules do no I/O.' }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The rules read no clock: take the date as an argument.',
        },
      ],
    },
  },
]);
