const fs = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const layers = (...names) => ({
  regex: `^@/(${names.join('|')})(/|$)`,
  message: 'Imports run one way: app → components → hooks → lib.',
});
const parentPaths = { regex: '^\\.\\./', message: 'Use the @/ path, so that the layer rules can see it.' };
const platform = {
  regex: '^(react($|-)|expo($|-)|@expo|@shopify|@/lib/device)',
  message: 'Outside lib/device, lib runs in plain Node.',
};
const otherModules = (own) => ({
  regex: `^@/lib/modules/(?!${own}/)`,
  message: 'Modules never import each other.',
});
const aboveLib = layers('app', 'components', 'hooks');

const restrict = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [parentPaths, ...patterns] }] },
});

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks toSorted.' }],
    },
  },
  restrict('app'),
  restrict('components', layers('app')),
  restrict('hooks', layers('app', 'components')),
  restrict('lib', aboveLib, platform),
  ...fs
    .readdirSync(`${__dirname}/lib/modules`)
    .map((name) => restrict(`lib/modules/${name}`, aboveLib, platform, otherModules(name))),
  restrict('lib/device', aboveLib),
  {
    files: [...TESTS, 'scripts/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
