import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database for the run, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
