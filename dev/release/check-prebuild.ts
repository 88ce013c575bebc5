import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { EXPO_CLI } from '../server/expo.ts';

// Generates the Android and iOS projects, which needs no SDK, and checks what the stores will see.

const NEEDED_BY_PREBUILD = ['app.config.js', 'package.json', 'assets', 'plugins', 'src/theme'];

// Prebuild rewrites package.json, so it gets a copy. Under .data, the copy finds our node_modules.
mkdirSync('.data', { recursive: true });
const project = mkdtempSync(path.resolve('.data/prebuild-'));
process.on('exit', () => rmSync(project, { recursive: true }));
for (const name of NEEDED_BY_PREBUILD)
  cpSync(path.join('mobile', name), path.join(project, name), { recursive: true });
execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
  cwd: project,
  env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const generated = (file: string): string => readFileSync(path.join(project, file), 'utf8');
const manifest = generated('android/app/src/main/AndroidManifest.xml');
const gradleProperties = generated('android/gradle.properties');
const infoPlist = generated('ios/Townbell/Info.plist');

const permissions = [
  ...manifest.matchAll(/<uses-permission [^>]*?name="[\w.]*\.(\w+)"[^>]*>/g),
].map(([tag, name]) => ({ name, isBlocked: tag.includes('tools:node="remove"') }));

await test('Android asks for these permissions and no others', () => {
  assert.deepEqual(
    permissions.filter(({ isBlocked }) => !isBlocked).map(({ name }) => name),
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ],
  );
});

await test('no library can add the gallery, the microphone or overlays on Android', () => {
  assert.deepEqual(
    permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name),
    ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'],
  );
});

await test('Android makes no cloud backup', () => {
  assert.match(manifest, /android:allowBackup="false"/);
});

await test('Android pings its connections, from before React Native starts', () => {
  const application = generated('android/app/src/main/java/org/townbell/app/MainApplication.kt');
  assert.match(application, /setOkHttpClientFactory.*\.pingInterval\(.*loadReactNative\(this\)/s);
});

await test("Android's release build is shrunk by R8", () => {
  assert.match(gradleProperties, /^android\.enableMinifyInReleaseBuilds=true$/m);
});

await test('the camera is built from source, without ML Kit', () => {
  assert.match(gradleProperties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
  assert.match(generated('package.json'), /"buildFromSource": \[\s*"expo-camera"/);
});

const purposes = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)];

await test('iOS gives a purpose for each guarded framework that is linked, and no other', () => {
  assert.deepEqual(purposes.map(([, subject]) => subject).sort(), [
    'Camera',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
});

await test("each purpose is in our words, and not a library's default", () => {
  for (const [, , words = ''] of purposes) assert.match(words, /^Townbell /);
});

await test('iOS has a scene manifest, without which iOS 27 ends the app at launch', () => {
  assert.match(infoPlist, /UIApplicationSceneManifest/);
});

await test('iOS may run the background task', () => {
  assert.match(infoPlist, /<string>processing<\/string>/);
  assert.match(infoPlist, /<string>com\.expo\.modules\.backgroundtask\.processing<\/string>/);
});

await test('iOS has no push entitlement', () => {
  assert.doesNotMatch(generated('ios/Townbell/Townbell.entitlements'), /aps-environment/);
});

await test('iOS keeps the documents folder out of iCloud', () => {
  assert.match(generated('ios/Townbell/AppDelegate.swift'), /isExcludedFromBackup = true/);
});
