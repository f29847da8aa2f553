const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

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

/** Adds the build's cache version and Google Maps key to app.json. Only Android needs the key. */
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: {
      ...config.extra,
      hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
      cacheVersion: computeCacheVersion(),
    },
  };
};
