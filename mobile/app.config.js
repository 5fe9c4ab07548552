const APP_ID = process.env.APP_ID ?? 'app.familycarpool';
const MAPS_KEY = process.env.ANDROID_MAPS_KEY;
const NAVY = '#0F172A';

const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

module.exports = {
  name: 'Family Carpool',
  slug: 'family-carpool',
  scheme: 'familycarpool',
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  experiments: { baseUrl: process.env.WEB_BASE_PATH ?? '' },
  extra: { serverAddress: process.env.PUBLIC_URL, lacksAndroidMapsKey: !MAPS_KEY },
  updates: { enabled: false },
  web: { bundler: 'metro', output: 'single' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-foreground.png',
    },
    // Tokens and queued positions must not be copied to a cloud backup.
    allowBackup: false,
    // Location tasks are restored after a reboot.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutUnusedServices',
    './plugins/withBackgroundStart',
    // An app built with Xcode 27 stops at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your family sees where you are on the map.',
        locationAlwaysAndWhenInUsePermission:
          'Your family sees where you are, and hears when you arrive, while the app is closed.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the QR code that sets up a child’s device.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    // Google's map crashes the app when the manifest has no key at all.
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY || 'missing' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: NAVY },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#7C3AED' }],
  ],
};
