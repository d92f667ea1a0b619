// Runs `expo prebuild` on a temporary copy of the app's config and checks the native projects.
// It needs no platform SDK and no network.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const COPIED_PATHS = ['app.config.ts', 'package.json', 'assets', 'src/theme'];
const API_HOST = 'api.example.test';

const directory = mkdtempSync(join(tmpdir(), 'meguri-prebuild-'));
const readGeneratedFile = (path) => readFileSync(join(directory, path), 'utf8');

function runExpo(args, apiUrl) {
  return spawnSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

function checkApiUrlIsRequired() {
  for (const apiUrl of ['', `http://${API_HOST}`]) {
    const { status, stderr } = runExpo(['export', '--platform', 'android'], apiUrl);
    assert.notEqual(status, 0);
    assert.match(stderr, /EXPO_PUBLIC_API_URL must be/);
  }
}

function checkAndroidProject() {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
  assert.match(manifest, /android:allowBackup="false"/);
}

function checkIosProject() {
  const textKeys = readGeneratedFile('ios/Meguri/Info.plist').match(/NS\w+UsageDescription/g);
  assert.deepEqual(textKeys.sort(), ['NSCalendarsUsageDescription', 'NSCameraUsageDescription']);
  for (const language of ['en', 'ja']) {
    const strings = readGeneratedFile(`ios/Meguri/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(strings.match(/NS\w+UsageDescription/g).sort(), textKeys);
  }
  const entitlements = readGeneratedFile('ios/Meguri/Meguri.entitlements');
  assert.ok(entitlements.includes(`webcredentials:${API_HOST}`), entitlements);
}

try {
  for (const path of COPIED_PATHS) cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');

  checkApiUrlIsRequired();
  const { status, stderr } = runExpo(['prebuild', '--no-install'], `https://${API_HOST}`);
  assert.equal(status, 0, stderr);
  checkAndroidProject();
  checkIosProject();
  console.log('The native projects have the expected permissions, texts and domains.');
} finally {
  rmSync(directory, { recursive: true });
}
