import { useRef } from 'react';
import { uuid } from '../platform/uuid';

type WithKey = <Result>(draft: unknown, send: (key: string) => Promise<Result>) => Promise<Result>;

/** Gives an unchanged draft the same id until it gets through, so that a retry can't double it. */
export function useRetryKey(): WithKey {
  const last = useRef<{ draft: string; key: string } | null>(null);
  return async (draft, send) => {
    const written = JSON.stringify(draft);
    if (last.current?.draft !== written) last.current = { draft: written, key: uuid() };
    const result = await send(last.current.key);
    last.current = null;
    return result;
  };
}
