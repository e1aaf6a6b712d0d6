// A config plugin. app.json removes INTERNET from every Android build; debug builds need it back to reach Metro.
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET = { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' } };

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
        const document = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        const others = (document.manifest['uses-permission'] ?? []).filter(
          ({ $ }) => $['android:name'] !== INTERNET.$['android:name'],
        );
        document.manifest['uses-permission'] = [...others, INTERNET];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, document);
      }
      return mod;
    },
  ]);
