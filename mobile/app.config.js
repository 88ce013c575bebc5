const { colors } = require('./src/theme/tokens.json');

const APP_ID = 'org.townbell.app';
const cameraPermission =
  'Townbell uses the camera to photograph your reports and to scan check-in codes.';

module.exports = {
  name: 'Townbell',
  slug: 'townbell',
  scheme: 'townbell',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // Unsent reports and their photos must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: colors['brand-deep'],
    },
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors['brand-deep'] },
    ],
    // Listed before expo-notifications so that it runs after it.
    './plugins/no-push-entitlement.js',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.brand }],
    // Leaving out its scanner, ML Kit, also takes `buildFromSource` in package.json.
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Townbell attaches the photos that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Townbell uses your location to show how far events are, to check you in, and on reports when you ask it to.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for, but the library links CoreMotion, and Apple refuses that with no purpose.
        motionUsagePermission:
          'Townbell does not read your motion activity, and works fully if you refuse.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        android: {
          enableMinifyInReleaseBuilds: true,
          // The camera's code still names ML Kit's classes, and R8 stops at a class that is missing.
          extraProguardRules: '-dontwarn com.google.mlkit.**',
        },
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/http2-ping.js',
    './plugins/no-icloud-backup.js',
    'expo-background-task',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};
