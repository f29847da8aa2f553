import { addAppLinks, createAndroidAssociation, createAppleAssociation } from '../app-links';

const APP_ID = 'app.baylight.mobile';
const CONFIG = { ios: { bundleIdentifier: APP_ID }, android: { package: APP_ID } };
const FINGERPRINT = Array(32).fill('AB').join(':');

it('associates the host of WEB_APP_URL on iOS', () => {
  expect(addAppLinks(CONFIG, 'https://app.example.com/').ios).toEqual({
    bundleIdentifier: APP_ID,
    associatedDomains: ['applinks:app.example.com'],
  });
});

it.each(['/t/', '/s/', '/b/', '/book/'])('adds %s to the Android intent filter', (pathPrefix) => {
  const [{ data }] = addAppLinks(CONFIG, 'https://app.example.com').android.intentFilters;

  expect(data).toContainEqual({ scheme: 'https', host: 'app.example.com', pathPrefix });
});

it.each([undefined, 'http://localhost:8081'])('associates no host for WEB_APP_URL=%s', (url) => {
  expect(addAppLinks(CONFIG, url)).toEqual(CONFIG);
});

it('rejects a WEB_APP_URL without a scheme', () => {
  expect(() => addAppLinks(CONFIG, 'app.example.com')).toThrow('WEB_APP_URL');
});

it('identifies the iOS app by team ID and bundle identifier', () => {
  const [{ appIDs }] = createAppleAssociation(APP_ID, 'ABCDE12345').applinks.details;

  expect(appIDs).toEqual(['ABCDE12345.app.baylight.mobile']);
});

it('rejects a malformed team ID', () => {
  expect(() => createAppleAssociation(APP_ID, 'Northside')).toThrow('teamId');
});

it('identifies the Android app by package and fingerprint', () => {
  const [{ target }] = createAndroidAssociation(APP_ID, [FINGERPRINT]);

  expect(target).toMatchObject({ package_name: APP_ID, sha256_cert_fingerprints: [FINGERPRINT] });
});

it('rejects a SHA-1 fingerprint', () => {
  const fingerprint = Array(20).fill('AB').join(':');

  expect(() => createAndroidAssociation(APP_ID, [fingerprint])).toThrow('fingerprint');
});
