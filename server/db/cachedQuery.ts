import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './tables';

type Value = string | number;
type Values = Record<string, Value | Value[]>;

/** Stands for one value while a query is being built. */
class Placeholder {
  constructor(readonly read: (values: Values) => unknown) {}
}

function placeholdersFor(values: Values): unknown {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    Array.isArray(value)
      ? value.map((_, index) => new Placeholder((given) => (given[name] as Value[])[index]))
      : new Placeholder((given) => given[name]),
  ]);
  return Object.fromEntries(entries);
}

/**
 * For the few queries that run at every connection or Start, where building the SQL costs more than
 * running it. It is built once for each length of list. So `build` must pass its values straight to
 * the query, and neither test them nor compute with them.
 */
export function cachedQuery<Given extends Values, Row>(
  build: (db: Db, values: Given) => Compilable<Row>,
): (db: Db, values: Given) => Promise<Row[]> {
  const caches = new WeakMap<Db, LRUCache<string, CompiledQuery<Row>>>();
  return async (db, values) => {
    const cache = caches.get(db) ?? new LRUCache<string, CompiledQuery<Row>>({ max: 100 });
    caches.set(db, cache);
    const shape = Object.values(values)
      .map((value) => (Array.isArray(value) ? value.length : ''))
      .join();
    const query = cache.get(shape) ?? build(db, placeholdersFor(values) as Given).compile();
    cache.set(shape, query);
    const parameters = query.parameters.map((one) =>
      one instanceof Placeholder ? one.read(values) : one,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
