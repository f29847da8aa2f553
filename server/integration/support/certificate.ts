import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -out certificate.pem -keyout key.pem ' +
  '-addext subjectAltName=DNS:localhost,IP:127.0.0.1';

/** Writes a self-signed certificate for the loopback address, and its key, to `directory`. */
export function createCertificate(directory) {
  mkdirSync(directory, { recursive: true });
  execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), { cwd: directory, stdio: 'pipe' });
  return {
    certificatePath: join(directory, 'certificate.pem'),
    keyPath: join(directory, 'key.pem'),
  };
}
