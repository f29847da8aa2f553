import { readFile } from 'node:fs/promises';
import { SYSTEM_ACTOR } from './common/access/actor.js';
import { parseDatabaseUrl } from './common/config.js';
import { connectDatabase } from './common/database/database.js';
import { loadPostalFile } from './common/geocoding/postal-file.js';

const [filePath] = process.argv.slice(2);
if (filePath === undefined) {
  console.error('Usage: npm run load:postcodes -- <unzipped GeoNames postal file>');
  process.exit(2);
}

const fileText = await readFile(filePath, 'utf8');
const database = connectDatabase(parseDatabaseUrl(process.env));
try {
  const rowCount = await database.runTransaction(SYSTEM_ACTOR, (client) =>
    loadPostalFile(client, fileText),
  );
  console.log(`Loaded ${rowCount} postcodes.`);
} finally {
  await database.pool.end();
}
