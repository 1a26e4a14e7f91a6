const PAGE_COLOR = '#faf7f5';
const PRIMARY_COLOR = '#9c686d';
const CAMERA_REASON =
  'Skincare Verify uses the camera to scan barcodes, photograph packs and, if you choose, analyse your skin on this device.';

export default function appConfig() {
  const { API_URL, APP_ID = 'com.example.skincareverify', GOOGLE_MAPS_API_KEY } = process.env;
  return {
    name: 'Skincare Verify',
    slug: 'skincare-verify',
    scheme: 'skincareverify',
    version: '0.1.0',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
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
      ],
    },
    web: { output: 'single', favicon: './assets/mark.png' },
    plugins: [
      ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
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
            'Skincare Verify uses the photos you choose to read a barcode or to show staff a pack.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Skincare Verify uses your location to list verified sellers near you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
      'expo-apple-authentication',
    ],
    extra: { apiUrl: API_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  };
}
