import { sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely/migration';
import { migrations } from './migrations';
import type { Db } from './tables';

/** The migrations that the database lacks. Throws if it has one that this release doesn't know. */
export async function pendingMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const query = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  const begun = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE);
  const applied = begun ? (await query.execute(db)).rows.map(({ name }) => name) : [];
  if (applied.some((name) => !(name in migrations))) {
    throw new Error(
      'The database was written by a newer Voice Match than this one. Upgrade, or restore an older backup.',
    );
  }
  return Object.keys(migrations).filter((name) => !applied.includes(name));
}

/** Brings the database up to date, all or nothing. */
export async function migrate(db: Db): Promise<void> {
  if ((await pendingMigrations(db)).length === 0) return;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
