/** Asserts that the store build's native configuration keeps data on the device. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

import type { AndroidConfig } from 'expo/config-plugins';

interface ModResults {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
}

const output = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { android, ios }: ModResults = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(isRemoved: boolean): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

assert.deepEqual(listPermissions(false), ['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
assert.deepEqual(listPermissions(true), [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
assert.equal(
  android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value,
  '2048',
);
assert.deepEqual(ios.entitlements, {});
assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
assert.equal(ios.infoPlist.NSMicrophoneUsageDescription, undefined);
assert.equal(ios.infoPlist.UIBackgroundModes, undefined);

console.log('Native configuration: no cloud backup, microphone, push entitlement or INTERNET.');
