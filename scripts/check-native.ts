// Checks what can be checked of the phone apps without Xcode or the Android SDK:
// that both bundle, and that their generated projects ask for the right things.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MODEL_NAMES } from '@/lib/pose/tracker/models';

const scratch = mkdtempSync(path.join(tmpdir(), 'check-native-'));
const read = (file: string) => readFileSync(path.join(scratch, file));

function expo(cwd: string, ...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync('npx', ['expo', ...args], { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkPatches() {
  const autolinking = execFileSync('npx', [
    'expo-modules-autolinking',
    'resolve',
    '-p',
    'android',
    '--json',
  ]);
  const { buildFromSource } = JSON.parse(autolinking.toString()).configuration;
  for (const name of readdirSync('patches')) {
    const patch = readFileSync(`patches/${name}`, 'utf8');
    const [, file, library] = patch.match(/^\+\+\+ b\/(node_modules\/([^/]+).*)/m)!;
    const source = readFileSync(file, 'utf8');
    const isApplied = patch
      .match(/^\+(?!\+\+).*/gm)!
      .every((line) => source.includes(line.slice(1)));
    assert(isApplied, `${library} lacks its patch. Run \`npx patch-package\`.`);
    // Expo's modules come compiled for Android, and Gradle would leave the patched source unused.
    const isCompiled = existsSync(`node_modules/${library}/local-maven-repo`);
    assert(
      !isCompiled || buildFromSource.includes(library),
      `${library} is not built from source.`,
    );
  }
}

function checkBundles() {
  // Hermes's bytecode compiler is not built for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const folder = path.join(scratch, 'export');
  expo('.', 'export', '-p', 'ios', '-p', 'android', '--output-dir', folder, ...bytecode);
  const { fileMetadata } = JSON.parse(read('export/metadata.json').toString());
  for (const platform of ['ios', 'android']) {
    const assets: { path: string }[] = fileMetadata[platform].assets;
    for (const file of [...MODEL_NAMES.map((name) => `${name}.tflite`), 'testPicture.rgba']) {
      const bytes = readFileSync(`assets/generated/${file}`);
      const isShipped = assets.some((asset) => read(`export/${asset.path}`).equals(bytes));
      assert(isShipped, `The ${platform} bundle lacks ${file}.`);
    }
  }
}

/** In a copy, since prebuild rewrites package.json. */
function prebuild() {
  for (const entry of ['app.json', 'app.config.js', 'package.json', 'plugins', 'assets']) {
    cpSync(entry, path.join(scratch, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'));
  expo(scratch, 'prebuild', '--no-install');
}

function checkIos() {
  const app = readdirSync(path.join(scratch, 'ios')).find((name) => name.endsWith('.xcodeproj'))!;
  const [plist, delegate] = ['Info.plist', 'AppDelegate.swift'].map((file) =>
    read(`ios/${path.parse(app).name}/${file}`).toString(),
  );
  // An app built with the iOS 27 SDK stops at launch without the scene life cycle.
  assert.match(plist, /UIApplicationSceneManifest<[^]*<string>EXExpoAppSceneDelegate</);
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/, 'The scene delegate starts React Native.');
  assert.deepEqual(plist.match(/\w+UsageDescription/g), ['NSCameraUsageDescription']);
  assert.match(plist, /NSCameraUsageDescription<\/key>\s*<string>The camera counts your reps/);
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Dark/);
  assert.match(
    plist,
    /UISupportedInterfaceOrientations<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/,
  );
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(plist, /CFBundleVersion<\/key>\s*<string>\d{5,}</);
}

/** What these manifests leave standing once merged. Libraries from Maven may add more. */
function permissionsOf(...manifests: string[]) {
  const tags = manifests.join('').match(/<uses-permission [^>]*>/g) ?? [];
  const nameOf = (tag: string) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)/)![1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

function checkAndroid() {
  const [main, release] = ['main', 'release'].map((variant) =>
    read(`android/app/src/${variant}/AndroidManifest.xml`).toString(),
  );
  assert.deepEqual(permissionsOf(main, release), ['CAMERA', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  assert(permissionsOf(main).includes('INTERNET'), 'Debug builds need INTERNET to reach Metro.');
  assert.match(main, /android:allowBackup="true"/);
  assert.match(main, /android:screenOrientation="unspecified"/);
  assert.doesNotMatch(main, /<service/);
  const gradle = read('android/gradle.properties').toString();
  assert.match(gradle, /^android\.minSdkVersion=26$/m);
  assert.match(gradle, /^AsyncStorage_db_size_in_MB=64$/m);
  assert.match(gradle, /^org\.gradle\.jvmargs=.*MaxMetaspaceSize=1024m$/m);
  assert.match(gradle, /^reactNativeArchitectures=arm64-v8a$/m);
  assert.match(read('android/app/build.gradle').toString(), /versionCode \d{5,}$/m);
  // The night theme is also what makes the navigation bar dark.
  const strings = read('android/app/src/main/res/values/strings.xml').toString();
  assert.match(strings, /user_interface_style"[^>]*>dark</);
}

try {
  checkPatches();
  console.log('Every patch is applied, to source that gets compiled.');
  prebuild();
  checkIos();
  checkAndroid();
  console.log('The native projects ask for the camera, and for no microphone or release network.');
  console.log('The iOS project uses the scene life cycle.');
  checkBundles();
  console.log('The iOS and Android bundles build and hold every model.');
} finally {
  rmSync(scratch, { recursive: true });
}
