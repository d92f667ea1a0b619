const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only from its own line and the lines below it.
const LAYERS = [
  ['routes'],
  ['pages'],
  ['components', 'hooks', 'services'],
  ['api', 'device', 'domain', 'i18n', 'theme'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
}));

module.exports = defineConfig(
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'ios',
      'android',
      'test-results',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: '.', from: ['./dev', './test', './server'] }, ...layerZones] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'sessionStorage'],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
