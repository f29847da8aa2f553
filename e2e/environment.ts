import which from 'which';

export const API_URL = 'http://127.0.0.1:3900';
export const WEB_URL = 'http://localhost:8900';

/** The real server, in the form that the server's test factories take. */
export const server = { url: API_URL };

export function findChromium() {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
