import { PAGE_SIZE, type Page } from '@voicematch/protocol';
import { sql, type SelectQueryBuilder } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../utils/refusal';

interface Order<Row> {
  /** The columns to order by: a number such as a time, then an id that breaks ties. */
  columns: [string, string];
  /** Those two values, read from a selected row. */
  keyOf(row: Row): [number, string];
  oldestFirst?: boolean;
}

/** One page of a query, newest first. It seeks to the cursor, so a deep page costs no more. */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { columns, keyOf, oldestFirst }: Order<Row>,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const [time, id] = [sql.ref(columns[0]), sql.ref(columns[1])];
  if (cursor) {
    const [, afterTime, afterId] = /^(\d{1,15})_([\w-]+)$/.exec(cursor) ?? [];
    if (!afterId) throw new Refusal('invalid', "That cursor isn't one that this list gave out.");
    const beyond = sql.raw(oldestFirst ? '>' : '<');
    query = query.where(
      sql<boolean>`(${time}, ${id}) ${beyond} (${Number(afterTime)}, ${afterId})`,
    );
  }
  const direction = oldestFirst ? 'asc' : 'desc';
  const rows: Row[] = await query
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, next: last ? keyOf(last).join('_') : null };
}

const ROWS_AT_ONCE = 500;

/**
 * Every row of a query, a few hundred at a time, letting other work run in between. `columns` must
 * be selected, must tell its rows apart, and should follow an index.
 */
export async function* readAll<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  columns: (keyof Row & string)[],
): AsyncGenerator<Row[]> {
  const key = sql.join(columns.map((column) => sql.ref(column)));
  const ordered = query.orderBy(sql`${key}`).limit(ROWS_AT_ONCE);
  let rows: Row[] = await ordered.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    if (rows.length < ROWS_AT_ONCE) return;
    await setImmediate();
    const after = sql.join(columns.map((column) => last?.[column]));
    rows = await ordered.where(sql<boolean>`(${key}) > (${after})`).execute();
  }
}
