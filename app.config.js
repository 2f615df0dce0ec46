const BUNDLE_ID = 'app.jumpbag';
const LOCATION_PURPOSE =
  'Jumpbag uses your location to list the nearest hospitals. It never leaves this phone.';

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY;
const splashImage = './src/assets/splash.png';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Jumpbag',
  slug: 'jumpbag',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundColor: '#46B7C6',
    },
    // Added by the project template or a library, and not used.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The first plugin's changes are applied last.
    './plugins/withoutPushEntitlement',
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './src/assets/notification-icon.png', color: '#0E7482' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 112,
        backgroundColor: '#F8FAFC',
        dark: { image: splashImage, backgroundColor: '#0D0D0D' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapsKey,
        iosGoogleMapsApiKey: iosMapsKey,
      },
    ],
    '@react-native-community/datetimepicker',
    './plugins/withStorageSize',
  ],
  extra: {
    hasMapsKey: Boolean(androidMapsKey && iosMapsKey),
  },
};
