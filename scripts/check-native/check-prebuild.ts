import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './run-expo';

/** Prebuild rewrites package.json and the native directories, so it runs on a copy of its inputs. */
const PROJECT_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'polarglow-prebuild-'));
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];

function readManifest(buildType: 'main' | 'release'): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = path.join(PROJECT_DIRECTORY, 'android/app/src', buildType, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** Returns the permission names that the main and release manifests declare and remove, without their prefix. */
async function readReleasePermissions(): Promise<{ declared: string[]; removed: string[] }> {
  const manifests = await Promise.all([readManifest('main'), readManifest('release')]);
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const getName = (entry: (typeof entries)[number]): string => entry['android:name'].replace('android.permission.', '');
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
  return { declared: entries.map(getName).filter((name) => !removed.includes(name)), removed };
}

function readInfoPlist(): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'ios/Polarglow/Info.plist'), 'utf8');
}

describe('prebuild output', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) cpSync(input, path.join(PROJECT_DIRECTORY, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(PROJECT_DIRECTORY, 'node_modules'), 'junction');
    runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install']);
  });

  after(() => rmSync(PROJECT_DIRECTORY, { recursive: true }));

  test('the Android release declares only the microphone, haptics and saving to photos', async () => {
    const { declared } = await readReleasePermissions();
    assert.deepEqual(declared.sort(), ['MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  // Gradle merges library manifests after prebuild, so these need removal entries.
  test('the Android release removes the network, camera, media-read and overlay permissions of libraries', async () => {
    const { removed } = await readReleasePermissions();
    assert.deepEqual(removed.sort(), [
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('Android backup is off', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main'));
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  test('Android declares no background service', async () => {
    assert.equal(AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main')).service, undefined);
  });

  test("iOS explains only the microphone and photos, in Polarglow's words", () => {
    const descriptions = [...readInfoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g)];
    assert.deepEqual(descriptions.map(([, permission, firstWord]) => `${permission}: ${firstWord}`).sort(), [
      'Microphone: Polarglow',
      'PhotoLibrary: Polarglow',
      'PhotoLibraryAdd: Polarglow',
    ]);
  });

  test('iOS declares no background mode', () => {
    assert.doesNotMatch(readInfoPlist(), /UIBackgroundModes/);
  });
});
