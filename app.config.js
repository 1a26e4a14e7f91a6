const PAGE_COLOR = '#faf7f5';
const PRIMARY_COLOR = '#9c686d';
const CAMERA_REASON =
  'Skincare Verify uses the camera to scan barcodes, photograph packs and, if you choose, take your profile picture or analyse your skin on this device.';

// The Expo commands that put a bundle inside a native app. Xcode and Gradle call the first.
const NATIVE_BUILDS = ['export:embed', 'run:ios', 'run:android'];
const HIGHEST_BUILD_NUMBER = 2_100_000_000; // Google Play's limit.

function readBuildSettings() {
  const { API_URL, APP_ID, BUILD_NUMBER, GOOGLE_MAPS_API_KEY, NODE_ENV } = process.env;
  const isRelease = NODE_ENV === 'production' && NATIVE_BUILDS.some((name) => process.argv.includes(name));
  if (isRelease && !/^https:\/\/[^\s/]/.test(API_URL)) {
    throw new Error(
      "A release needs your server's https:// address. Set API_URL in .env (see .env.example).",
    );
  }
  const buildNumber = Number(BUILD_NUMBER || 1);
  if (!Number.isInteger(buildNumber) || buildNumber < 1 || buildNumber > HIGHEST_BUILD_NUMBER) {
    throw new Error(`BUILD_NUMBER must be a whole number from 1 to ${HIGHEST_BUILD_NUMBER}.`);
  }
  return {
    apiUrl: API_URL,
    appId: APP_ID || 'com.example.skincareverify',
    buildNumber,
    mapsKey: GOOGLE_MAPS_API_KEY,
  };
}

export default function appConfig() {
  const { apiUrl, appId, buildNumber, mapsKey } = readBuildSettings();
  return {
    name: 'Skincare Verify',
    slug: 'skincare-verify',
    scheme: 'skincareverify',
    version: '0.2.0',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      usesAppleSignIn: true,
      infoPlist: { NSLocationDefaultAccuracyReduced: true },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      // Unsent writes and their photos belong to one account on one device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: PRIMARY_COLOR,
      },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.RECORD_AUDIO',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    web: { output: 'single', favicon: './assets/mark.png' },
    plugins: [
      ['expo-router', { sitemap: false }],
      // An app built with Xcode 27 crashes at launch on iOS 27 unless it uses scenes.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      './config/withoutICloudBackup.cjs',
      ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: PAGE_COLOR }],
      [
        'expo-camera',
        { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_REASON,
          photosPermission:
            'Skincare Verify uses the photos you choose to read a barcode, to show staff a pack or as your profile picture.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Skincare Verify uses your approximate location to list verified sellers near you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links Core Motion, and the App Store refuses an upload that has no reason for it.
          motionUsagePermission:
            'Skincare Verify does not read your motion activity. The library that finds sellers near you is able to.',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
      'expo-apple-authentication',
    ],
    extra: { apiUrl, hasGoogleMapsKey: Boolean(mapsKey) },
  };
}
