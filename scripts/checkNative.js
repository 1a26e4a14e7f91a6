// Checks the phone app as far as is possible without Xcode or the Android SDK: that its bundles compile, and that
// its generated projects ask for no permission but ours. `--permissions` leaves out the slow bundles.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT, runExpo } from './support.js';

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// The system camera needs the storage permission on Android 9 and older.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const env = { CI: '1' };

async function checkBundles(folder) {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(
    ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode],
    { env },
  );
  const { fileMetadata } = JSON.parse(await readFile(path.join(folder, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    assert.ok(existsSync(path.join(folder, fileMetadata[platform].bundle)), `No bundle for ${platform}`);
  }
}

// Prebuild rewrites package.json, so it runs on a copy.
async function checkPermissions(folder) {
  for (const name of ['app.config.js', 'assets', 'package.json']) {
    await cp(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: folder, env });

  const plist = await readFile(path.join(folder, 'ios/SkincareVerify/Info.plist'), 'utf8');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g).sort(), IOS_PERMISSIONS);

  const manifest = await readFile(path.join(folder, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const requested = manifest
    .match(/<uses-permission [^>]+>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1]);
  assert.deepEqual(requested.sort(), ANDROID_PERMISSIONS);
}

const scratch = await mkdtemp(path.join(tmpdir(), 'skincare-verify-native-'));
try {
  await checkPermissions(path.join(scratch, 'project'));
  if (!process.argv.includes('--permissions')) await checkBundles(path.join(scratch, 'bundles'));
  console.log('The phone app passed its checks.');
} finally {
  await rm(scratch, { recursive: true, force: true });
}
