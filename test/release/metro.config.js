// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro loads this file as CommonJS.
const appConfig = require('../../metro.config');

// Metro's cache key omits the settings that Babel inlines, so builds with test settings get their own.
module.exports = { ...appConfig, cacheVersion: 'test-settings' };
