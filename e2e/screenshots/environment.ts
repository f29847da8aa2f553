import { fileURLToPath } from 'node:url';

// These ports differ from those of the browser tests, so that both can run concurrently.
export const API_URL = 'http://127.0.0.1:3901';
export const WEB_URL = 'http://localhost:8901';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
export const FINDINGS_PATH = `${OUTPUT_DIRECTORY}/findings.txt`;

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 844 },
  wide: { width: 1280, height: 844 },
  tall: { width: 390, height: 2532 },
};
