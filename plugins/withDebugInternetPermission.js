const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

// app.json blocks INTERNET in the main manifest. A debug manifest has a higher merge priority, so declaring the
// permission there lets a development build reach Metro.
module.exports = function withDebugInternetPermission(appConfig) {
  return withDangerousMod(appConfig, [
    'android',
    async (config) => {
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const manifestPath = path.join(
          config.modRequest.platformProjectRoot,
          'app/src',
          sourceSet,
          'AndroidManifest.xml',
        );
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return config;
    },
  ]);
};
