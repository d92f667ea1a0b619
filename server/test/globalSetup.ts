import { createMigratedDatabase } from './database.ts';

/** Migrates one template database, which every test clones, and returns the teardown function. */
export default async function createTemplateDatabase() {
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
