import { randomUUID } from 'node:crypto';
import { buildImage } from '../../server/test/factories/media';
import { API_URL } from './environment';

/** No screen renders before the user and the garage have loaded. */
const ACCOUNT_PATH_PATTERN = /^\/(me|garages\/[^/]+)$/;
const NAME_KEY_PATTERN =
  /^(name|model|description|complaint|(customer|garage|location|mechanic|service)Name)$/;
const AMOUNT_KEY_PATTERN = /^(amount|balance|cost|paid|tax)$|price$|total$|revenue$/i;
const NAME_SUFFIX = 'Featherstonehaugh-Wolfeschlegelstein of Upper Northumberland';
const AMOUNT_MULTIPLIER = 9001;
const REFUSAL_REASONS = [
  'phone_blocked',
  'premium_number',
  'country_not_allowed',
  'daily_limit',
  'server_limit',
  'superseded',
];

function isApiUrl(url) {
  return url.origin === API_URL && !url.pathname.startsWith('/media/');
}

/** Passes every JSON response through `reviver`, as `JSON.parse` does. */
function rewriteResponses(page, reviver) {
  return page.route(isApiUrl, async (route) => {
    const response = await route.fetch();
    const text = await response.text();
    await route.fulfill({
      status: response.status(),
      contentType: 'application/json',
      body: text && JSON.stringify(JSON.parse(text, reviver)),
    });
  });
}

export function clearLists(page) {
  return rewriteResponses(page, (_key, value) =>
    value?.items ? { ...value, items: [], nextCursor: null } : value,
  );
}

export function closeGarageSignUp(page) {
  return rewriteResponses(page, (key, value) => (key === 'isGarageSignUpOpen' ? false : value));
}

export function failSendStatuses(page) {
  return rewriteResponses(page, (key, value) => (key === 'sendStatus' ? 'failed' : value));
}

/** Replaces a job's activity with one SMS for each element of `deliveryOverrides`. */
function replaceActivity(page, deliveryOverrides) {
  const deliveries = deliveryOverrides.map((overrides) => ({
    id: randomUUID(),
    channel: 'sms',
    recipientEmail: null,
    title: 'Estimate ready',
    text: 'The estimate for your Civic is ready.',
    status: 'sent',
    failureReason: null,
    receiptStatus: null,
    canResend: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  }));
  return rewriteResponses(page, (_key, value) =>
    value?.stageEvents ? { stageEvents: [], notes: [], deliveries } : value,
  );
}

export function setSmsReceipts(page) {
  return replaceActivity(page, [
    { receiptStatus: 'undelivered', canResend: true },
    { receiptStatus: 'delivered' },
    { receiptStatus: null },
  ]);
}

export function setSmsRefusals(page) {
  return replaceActivity(
    page,
    REFUSAL_REASONS.map((failureReason) => ({
      status: 'failed',
      failureReason,
      canResend: failureReason.endsWith('_limit'),
    })),
  );
}

export function markRepliesAsSms(page) {
  return rewriteResponses(page, (_key, value) =>
    value?.sender === 'customer' ? { ...value, isSms: true } : value,
  );
}

export function blockCustomerPhones(page) {
  const overrides = {
    unreachableReason: 'sms_blocked',
    isSmsBlocked: true,
    textChannel: null,
    linkedUserId: null,
  };
  return rewriteResponses(page, (key, value) =>
    Object.hasOwn(overrides, key) ? overrides[key] : value,
  );
}

export function enlargeValues(page) {
  return rewriteResponses(page, (key, value) => {
    if (typeof value === 'string' && NAME_KEY_PATTERN.test(key)) {
      return `${value} ${NAME_SUFFIX}`;
    }
    const isAmount = typeof value === 'number' && AMOUNT_KEY_PATTERN.test(key);
    return isAmount ? Math.round(value * AMOUNT_MULTIPLIER * 100) / 100 : value;
  });
}

/** Leaves data requests pending. The returned function fails them, and all later ones, with 503. */
export async function suspendRequests(page) {
  let failRequests;
  const failureSignal = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(
    (url) =>
      isApiUrl(url) &&
      !ACCOUNT_PATH_PATTERN.test(url.pathname) &&
      url.pathname !== '/time-zone-offsets',
    (route) => failureSignal.then(() => route.fulfill({ status: 503, json: {} })),
  );
  return failRequests;
}

export async function failAllRequests(page) {
  const failRequests = await suspendRequests(page);
  failRequests();
}

export function inflateVehicleCounts(page) {
  return rewriteResponses(page, (key, value) => (/vehicleCount$/i.test(key) ? 2000 : value));
}

/** Answers the file chooser with `count` photos. */
function selectPhotos(page, count) {
  const file = { name: 'photo.png', mimeType: 'image/png', buffer: buildImage() };
  page.on('filechooser', (fileChooser) => fileChooser.setFiles(Array(count).fill(file)));
}

export async function selectThreePhotos(page) {
  selectPhotos(page, 3);
}

/** Answers the file chooser with a photo, whose upload exceeds the quota. */
export function exceedUploadQuota(page) {
  selectPhotos(page, 1);
  return page.route(`${API_URL}/media`, (route) =>
    route.fulfill({ status: 507, json: { code: 'UPLOAD_QUOTA_EXCEEDED' } }),
  );
}
