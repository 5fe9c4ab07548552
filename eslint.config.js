import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Imports run one way; each entry lists the layers that a folder may not reach up into.
const LAYERS = {
  'backend/src/models': ['services', 'routes', 'realtime', 'adapters'],
  'backend/src/adapters': ['services', 'routes', 'realtime'],
  'backend/src/services': ['routes', 'realtime'],
  'mobile/src/api': ['screens', 'components', 'context', 'hooks'],
  'mobile/src/tracking': ['screens', 'components', 'context', 'hooks'],
  'mobile/src/components': ['screens'],
};

export default defineConfig([
  globalIgnores(['data', 'test-results', 'mobile/{dist,ios,android,.expo}']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // With no type checker, lint has to catch a misspelt import.
      'import/named': 'error',
      'import/default': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: 'error',
    },
  },
  {
    ignores: ['mobile/src/**', 'common/src/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**', 'mobile/jest.*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['mobile/**'],
    rules: {
      // A browser draws loose text, so its tests would pass where a phone fails.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'On a phone, text has to be inside <Text>.',
        },
      ],
    },
  },
  ...Object.entries(LAYERS).map(([folder, above]) => ({
    files: [`${folder}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: above.map((layer) => `**/${layer}/*`) }],
    },
  })),
]);
