// Android release builds lose the network. Debug builds keep it, because they load from Metro,
// which is why `blockedPermissions` in app.json cannot do this.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

function writeReleaseManifest(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/release');
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
  return config;
}

module.exports = (config) => withDangerousMod(config, ['android', writeReleaseManifest]);
