import { randomUUID } from 'node:crypto';
import { createDatabase, createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { migrateSchema } from '../../src/common/database/migrate-schema.js';
import { insertLocalities } from '../../src/common/geocoding/localities.repository.js';

const TORONTO = {
  town: 'Toronto',
  postcode: null,
  region: 'Ontario',
  countryCode: 'CA',
  lat: 43.7,
  lng: -79.42,
  timeZone: 'America/Toronto',
  population: 2_600_000,
};

/** Creates the template database that each test file clones. One town keeps the clone fast. */
export default async function createTemplateDatabase(project) {
  const templateName = `baylight_test_${randomUUID()}`;
  await createDatabase(templateName);
  await migrateSchema(createDatabaseUrl(templateName));
  const database = connectDatabase(createDatabaseUrl(templateName));
  await insertLocalities(database, [TORONTO]);
  await database.pool.end();
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
