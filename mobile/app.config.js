const APP_ID = process.env.APP_ID ?? 'app.familycarpool';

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
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#0F172A',
  experiments: { baseUrl: process.env.WEB_BASE_PATH ?? '' },
  extra: { serverAddress: process.env.PUBLIC_URL ?? 'http://127.0.0.1:4000' },
  updates: { enabled: false },
  web: { bundler: 'metro', output: 'single' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Tokens and queued positions must not be copied to a cloud backup.
    allowBackup: false,
    // Location tasks are restored after a reboot.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutUnusedServices',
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
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
    'expo-notifications',
  ],
};
