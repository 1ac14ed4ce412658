import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestServer } from './testServer';

/** Those of `traces` that are anywhere in a SQLite server's files, in rows or not. */
export function tracesOnDisk(server: TestServer, traces: (string | Buffer)[]): (string | Buffer)[] {
  const folder = server.database.env.DATA_DIR;
  const files = readdirSync(folder).map((name) => readFileSync(join(folder, name)));
  return traces.filter((trace) => files.some((bytes) => bytes.includes(trace)));
}
