import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Imports run one way: a folder may use those on its own line and below, and none above.
const LAYERS = {
  'backend/src': [
    ['routes', 'realtime', 'jobs', 'commands'],
    ['http', 'pages'],
    ['services'],
    ['adapters'],
    ['models'],
  ],
  'mobile/src': [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks', 'context'],
    ['tracking'],
    ['api'],
    ['utils', 'theme', 'i18n'],
  ],
};

// These only validate and answer. Every query that they need goes through a service's rules.
const ENTRANCES = ['routes', 'realtime', 'jobs'];

const importOrder = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.flatMap((folders, depth) =>
    folders.map((folder) => {
      const barred = [
        ...layers.slice(0, depth).flat(),
        ...(ENTRANCES.includes(folder) ? ['models', 'adapters'] : []),
      ];
      return barring(`${root}/${folder}`, [
        ...barred,
        root === 'mobile/src' ? 'backend' : 'mobile',
      ]);
    }),
  ),
);

function barring(folder, barred) {
  const pattern = {
    regex: `^(\\.\\./)+(${barred.join('|')})/`,
    message: 'Imports run one way: see docs/development.md.',
  };
  return {
    files: [`${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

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
  ...importOrder,
  barring('common/src', ['backend', 'mobile']),
]);
