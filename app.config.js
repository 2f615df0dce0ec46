const BUNDLE_ID = 'app.jumpbag';
const { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Jumpbag',
  slug: 'jumpbag',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: BUNDLE_ID },
  android: { package: BUNDLE_ID, allowBackup: false },
  extra: {
    hasMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY && GOOGLE_MAPS_IOS_KEY),
  },
};
