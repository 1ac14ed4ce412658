import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestDatabase {
  /** The settings that lead a server to it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  drop(): Promise<void>;
}

/** Whether this run of the tests is the one on PostgreSQL. */
export const onPostgres = process.env.TEST_DATABASE === 'postgres';

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database: SQLite in a temporary folder, or one on the `TEST_POSTGRES_URL` server. */
export async function createTestDatabase(postgres = onPostgres): Promise<TestDatabase> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'voicematch-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgres) return { env: { DATA_DIR }, drop: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(name, process.env.TEST_POSTGRES_URL);
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`).then(removeFolder),
  };
}
