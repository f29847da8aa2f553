/** The paths of `trackingRoutes`: tracking and quote, share, guest booking and booking page links. */
const LINK_PATH_PREFIXES = ['/t/', '/s/', '/b/', '/book/'];

const TEAM_ID_PATTERN = /^[0-9A-Z]{10}$/;
const FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

/** Returns `config` with the host of `webAppUrl` associated. Both systems verify only https hosts. */
function addAppLinks(config, webAppUrl) {
  if (!webAppUrl) {
    return config;
  }
  if (!URL.canParse(webAppUrl)) {
    throw new Error(`WEB_APP_URL: expected a URL, received ${webAppUrl}`);
  }
  const { protocol, hostname } = new URL(webAppUrl);
  if (protocol !== 'https:') {
    return config;
  }
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** Returns the content of `apple-app-site-association`. */
function createAppleAssociation(bundleIdentifier, teamId) {
  if (!TEAM_ID_PATTERN.test(teamId)) {
    throw new Error(`teamId: expected 10 uppercase letters or digits, received ${teamId}`);
  }
  const components = LINK_PATH_PREFIXES.map((pathPrefix) => ({ '/': `${pathPrefix}*` }));
  return { applinks: { details: [{ appIDs: [`${teamId}.${bundleIdentifier}`], components }] } };
}

/** Returns the content of `assetlinks.json`. */
function createAndroidAssociation(packageName, fingerprints) {
  for (const fingerprint of fingerprints) {
    if (!FINGERPRINT_PATTERN.test(fingerprint)) {
      throw new Error(
        `fingerprint: expected 32 colon-separated uppercase hex bytes, received ${fingerprint}`,
      );
    }
  }
  const target = {
    namespace: 'android_app',
    package_name: packageName,
    sha256_cert_fingerprints: fingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

module.exports = { addAppLinks, createAndroidAssociation, createAppleAssociation };
