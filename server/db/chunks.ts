const CHUNK = 500;

/** Splits a list, so that no statement has more parameters than a database takes. */
export function* inChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += CHUNK) yield items.slice(start, start + CHUNK);
}
