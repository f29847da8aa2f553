import anyAscii from 'any-ascii';

const MAX_SMS_LENGTH = 160;
const SEPARATOR = ': ';

/** Keeps the ASCII characters that take one septet in GSM-7. */
function convertToGsm7(text: string): string {
  return anyAscii(text)
    .replace(/[^\w @$!"#%&'()*+,\-./:;<=>?]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Fits one segment by shortening `garageName`. `body` holds the job number, stage and link. */
export function composeSms(garageName: string, body: string): string {
  const text = convertToGsm7(body).slice(0, MAX_SMS_LENGTH);
  const maxNameLength = Math.max(0, MAX_SMS_LENGTH - text.length - SEPARATOR.length);
  const name = convertToGsm7(garageName).slice(0, maxNameLength).trim();
  return name ? `${name}${SEPARATOR}${text}` : text;
}
