const {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  extra,
} = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra,
};
