import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../dev/localDatabases.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `sorrel_template_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
