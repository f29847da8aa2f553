// Writes the app association files to public/.well-known, which the web export copies.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createAndroidAssociation, createAppleAssociation } from '../app-links.js';

const OUTPUT_DIRECTORY = 'public/.well-known';

function writeAssociation(fileName, association) {
  const filePath = `${OUTPUT_DIRECTORY}/${fileName}`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(filePath, `${JSON.stringify(association, null, 2)}\n`);
  console.log(`Wrote ${filePath}`);
}

const { 'team-id': teamId, fingerprint: fingerprints } = parseArgs({
  options: { 'team-id': { type: 'string' }, fingerprint: { type: 'string', multiple: true } },
}).values;
if (!teamId && !fingerprints) {
  throw new Error('Expected --team-id, --fingerprint or both');
}

const { ios, android } = JSON.parse(readFileSync('app.json', 'utf8')).expo;
if (teamId) {
  writeAssociation(
    'apple-app-site-association',
    createAppleAssociation(ios.bundleIdentifier, teamId),
  );
}
if (fingerprints) {
  writeAssociation('assetlinks.json', createAndroidAssociation(android.package, fingerprints));
}
