import { PAGE_SIZE, type Page } from '@voicematch/protocol';
import { sql, type SelectQueryBuilder } from 'kysely';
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
