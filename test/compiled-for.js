/** Jest's transform for the app's views and hooks, with the React Compiler on, as it is on a phone. */
const compiledFor = (platform) => ({
  '^(?!.*node_modules)(?!.*\\.test\\.).*/(app|components|hooks)/.*\\.tsx?$': [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
    },
  ],
});

module.exports = { compiledFor };
