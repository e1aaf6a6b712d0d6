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
  regex: '^(react($|-)|expo($|-)|@expo|@shopify)',
  message: 'Outside lib/device, lib runs in plain Node.',
};
const otherModules = (own) => ({
  regex: `^@/lib/modules/(?!${own}/)`,
  message: 'Modules never import each other.',
});
const aboveLib = layers('app', 'components', 'hooks');

/** Lowest first. A folder may import its own layer and those before it. */
const LIB_LAYERS = [
  ['data', 'units', 'drawing', 'theme'],
  ['figures'],
  ['parts'],
  ['catalog'],
  ['modules'],
  ['tools'],
  ['search', 'datasheet', 'store'],
];
function higherThan(folder) {
  const higher = LIB_LAYERS.slice(LIB_LAYERS.findIndex((layer) => layer.includes(folder)) + 1).flat();
  return {
    regex: `^@/lib/(${[...higher, 'device'].join('|')})/`,
    message: `Imports run down only: ${LIB_LAYERS.map((layer) => layer.join(', '))
      .reverse()
      .join(' → ')}.`,
  };
}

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
  ...LIB_LAYERS.flat().map((folder) => restrict(`lib/${folder}`, aboveLib, platform, higherThan(folder))),
  ...fs
    .readdirSync(`${__dirname}/lib/modules`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) =>
      restrict(`lib/modules/${name}`, aboveLib, platform, higherThan('modules'), otherModules(name)),
    ),
  restrict('lib/device', aboveLib),
  {
    files: [...TESTS, 'scripts/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
