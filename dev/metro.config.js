const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo adds EXPO_PUBLIC_ variables to each dev bundle, outside Metro's cache.
process.env.EXPO_PUBLIC_API_PORT = process.env.PORT || '8000';

const config = getDefaultConfig(__dirname);

config.watchFolders = ['src', 'node_modules', 'server/app/vocabulary'].map(
  (directory) => path.join(__dirname, '..', directory),
);

module.exports = config;
