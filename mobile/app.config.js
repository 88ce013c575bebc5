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
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.brand }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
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
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    './no-icloud-backup.js',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};
