/**
 * What Expo's CLI is told for an npm script. Builds and tests never need its servers. The dev server does,
 * where there is a network: offline it has no signed-in user, and Expo Go on an iPhone then refuses it.
 */
function expoEnv(script, networkInterfaces) {
  const hasNetwork = Object.values(networkInterfaces)
    .flat()
    .some(({ internal }) => !internal);
  const mode = script === 'dev' && hasNetwork ? 'EXPO_NO_DEPENDENCY_VALIDATION' : 'EXPO_OFFLINE';
  return { EXPO_NO_TELEMETRY: '1', [mode]: '1' };
}

module.exports = { expoEnv };
