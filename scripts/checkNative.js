// Checks the phone app as far as is possible without Xcode or the Android SDK: that its generated projects can go to
// the stores, and that its bundles compile. `--permissions` leaves out the slow bundles.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT, resolveInstalled, runExpo } from './support.js';

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// The system camera needs the storage permission on Android 9 and older.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const SETTINGS = { API_URL: 'https://verify.example.com', BUILD_NUMBER: '42' };

// Xcode opened from the Dock has none of a terminal's variables, so the settings have to come from .env.
const env = { CI: '1', EXPO_OFFLINE: '1', NODE_ENV: undefined, API_URL: undefined, BUILD_NUMBER: undefined };

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const runNode = (cwd, args) =>
  spawnSync(process.execPath, args, { cwd, env: { ...process.env, ...env }, encoding: 'utf8' });
const writeSettings = (project, settings) =>
  writeFile(
    path.join(project, '.env'),
    Object.entries(settings).map(([name, value]) => `${name}=${value}\n`),
  );

// Prebuild rewrites package.json, so it runs on a copy.
async function generateProjects(project) {
  for (const name of ['app.config.js', 'assets', 'config', 'package.json']) {
    await cp(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  await writeSettings(project, SETTINGS);
  await runExpo(['prebuild', '--no-install'], { cwd: project, env });
}

function checkIos(folder) {
  const plist = read(folder, 'Info.plist');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g).sort(), IOS_PERMISSIONS);
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, "A permission has its library's stock reason");
  assert.match(plist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true/, 'iOS asks for the precise location');
  assert.match(plist, /CFBundleVersion<\/key>\s*<string>42</, 'iOS ignores BUILD_NUMBER');
  assert.match(plist, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/, 'iOS has no scene manifest');

  const delegate = read(folder, 'AppDelegate.swift');
  assert.match(delegate, /ExpoReactNativeFactoryProvider/, 'The scene has no way to start React Native');
  const [, keptFolder] = read(ROOT, 'services/files.js').match(/Paths\.document, '(\w+)'/);
  assert.match(
    delegate,
    new RegExp(`"${keptFolder}"[^]*isExcludedFromBackup = true`),
    'iCloud gets saved reads',
  );
  assert.match(
    read(folder, 'SkincareVerify.entitlements'),
    /applesignin/,
    'No Sign in with Apple capability',
  );
}

/** The app's permissions once Gradle has merged in those of its npm packages and dropped the blocked ones. */
function mergedPermissions(manifest) {
  const { dependencies, devDependencies } = JSON.parse(read(ROOT, 'package.json'));
  const libraryManifests = Object.keys({ ...dependencies, ...devDependencies })
    .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => read(file));
  const tags = [manifest, ...libraryManifests].join().match(/<uses-permission\s[^>]+>/g);
  const nameOf = (tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1];
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !blocked.includes(name)).sort();
}

function checkAndroid(folder) {
  const manifest = read(folder, 'src/main/AndroidManifest.xml');
  assert.deepEqual(mergedPermissions(manifest), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/, 'Android backs up private data');
  assert.match(read(folder, 'build.gradle'), /versionCode 42\b/, 'Android ignores BUILD_NUMBER');
  const strings = read(folder, 'src/main/res/values/strings.xml');
  assert.match(strings, /expo_system_ui_user_interface_style[^>]*>light</, 'Android ignores the light theme');
}

// Runs the two steps of a release build that read app.config.js, as Xcode and Gradle run them.
async function checkServerAddress(project) {
  runNode(project, ['node_modules/expo-constants/scripts/getAppConfig.js', project, 'ios']);
  assert.equal(JSON.parse(read(project, 'ios/app.config')).extra.apiUrl, SETTINGS.API_URL);

  const bundling = [
    resolveInstalled('expo/bin/cli'),
    'export:embed',
    '--dev',
    'false',
    '--bundle-output',
    'out',
  ];
  for (const [platform, settings] of Object.entries({
    ios: {},
    android: { API_URL: 'http://localhost:4000' },
  })) {
    await writeSettings(project, settings);
    const { status, stderr } = runNode(project, [...bundling, '--platform', platform]);
    assert.ok(
      status !== 0 && stderr.includes('Set API_URL'),
      `An ${platform} release was not refused for lack of https: ${stderr}`,
    );
  }
}

async function checkBundles(folder) {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runExpo(['export', ...platforms, '--source-maps', '--output-dir', folder, ...bytecode], { env });

  const { fileMetadata } = JSON.parse(read(folder, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const { sources, sourcesContent } = JSON.parse(read(folder, `${fileMetadata[platform].bundle}.map`));
    const ownCode = sourcesContent.filter((_, index) => !sources[index].includes('node_modules')).join();
    assert.ok(
      ownCode.includes('useNativeReachability: false'),
      `${platform} asks Google whether it is online`,
    );
    assert.equal(
      ownCode.includes('<AppleAuthenticationButton'),
      platform === 'ios',
      "Apple's button is for iOS",
    );
  }
}

const scratch = await mkdtemp(path.join(tmpdir(), 'skincare-verify-native-'));
try {
  const project = path.join(scratch, 'project');
  await generateProjects(project);
  checkIos(path.join(project, 'ios/SkincareVerify'));
  checkAndroid(path.join(project, 'android/app'));
  await checkServerAddress(project);
  if (!process.argv.includes('--permissions')) await checkBundles(path.join(scratch, 'bundles'));
  console.log('The phone app passed its checks.');
} finally {
  await rm(scratch, { recursive: true, force: true });
}
