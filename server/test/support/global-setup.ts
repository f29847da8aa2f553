import { randomUUID } from 'node:crypto';
import { createDatabase, createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { migrateTestDatabase } from './test-database.js';

/** Creates the template database that each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `baylight_test_${randomUUID()}`;
  await createDatabase(templateName);
  await migrateTestDatabase(createDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
