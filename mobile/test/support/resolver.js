const resolveModule = require('react-native-worklets/jest/resolver');

const pathCache = new Map();

/** Caches resolutions, because Jest resolves a name of `moduleNameMapper` again for every import. */
module.exports = function resolveCachedModule(request, options) {
  const { basedir, conditions, extensions } = options;
  const cacheKey = [request, basedir, conditions, extensions].join('\n');
  if (!pathCache.has(cacheKey)) {
    pathCache.set(cacheKey, resolveModule(request, options));
  }
  return pathCache.get(cacheKey);
};
