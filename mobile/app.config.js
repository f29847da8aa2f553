const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { addAppLinks } = require('./app-links');

/** Hashes src/api, whose generated types and query hooks define the format of the stored cache. */
function computeCacheVersion() {
  const apiDirectory = dirname(require.resolve('./src/api/schema.generated.ts'));
  const hash = createHash('sha256');
  for (const fileName of readdirSync(apiDirectory, { recursive: true }).sort()) {
    if (fileName.endsWith('.ts') && !fileName.endsWith('.test.ts')) {
      hash.update(readFileSync(join(apiDirectory, fileName)));
    }
  }
  return hash.digest('hex');
}

/** Adds the build's link host, cache version and Android's Google Maps key to app.json. */
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...addAppLinks(config, process.env.WEB_APP_URL),
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: {
      ...config.extra,
      hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
      cacheVersion: computeCacheVersion(),
    },
  };
};
