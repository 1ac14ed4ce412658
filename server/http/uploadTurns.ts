import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';

/** The longest that a slow sender keeps the next one waiting. */
export const TURN_MS = 200;

/**
 * Makes uploads take turns before their bodies are read, since reading many at once would stall the
 * sockets. The function that it returns resolves when the turn begins. A turn ends with the response.
 */
export function createUploadTurns(): (response: ServerResponse) => Promise<void> {
  const oneAtATime = pLimit(1);
  return (response) =>
    new Promise((begin) => {
      void oneAtATime(async () => {
        begin();
        const overdue = Promise.withResolvers();
        const timer = setTimeout(overdue.resolve, TURN_MS);
        await Promise.race([Promise.allSettled([finished(response)]), overdue.promise]);
        clearTimeout(timer);
      });
    });
}
