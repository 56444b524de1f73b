const { statSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFile = statSync(path.join(__dirname, '.env'), { throwIfNoEntry: false });

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the values of .env, so editing that file must invalidate the transform cache.
  cacheVersion: `env-${envFile?.mtimeMs ?? 0}`,
});
