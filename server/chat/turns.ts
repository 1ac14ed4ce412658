export type InTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs work with the same key one at a time, in the order that it was asked for. */
export function createTurns(): InTurn {
  const tails = new Map<string, Promise<unknown>>();
  return (key, work) => {
    const result = (tails.get(key) ?? Promise.resolve()).then(work);
    const forget = (): void => void (tails.get(key) === tail && tails.delete(key));
    const tail = result.then(forget, forget);
    tails.set(key, tail);
    return result;
  };
}
