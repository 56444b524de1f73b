// Metro's cache key omits the settings that Babel inlines, so builds with test settings get their own.
module.exports = { ...require('../../metro.config'), cacheVersion: 'test-settings' };
