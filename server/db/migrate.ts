import { Migrator } from 'kysely/migration';
import { migrations } from './migrations';
import type { Db } from './tables';

/** Brings the database up to date, all or nothing. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
