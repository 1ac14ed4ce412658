import { useEffect, useId, useState } from 'react';
import { AppState } from 'react-native';
import { keepAwake } from '../platform/keepAwake';

/** Keeps the screen on while mounted. Unlike the library's hook, it survives a browser's refusal. */
export function useStayAwake(): void {
  const id = useId();
  // A browser drops the lock whenever the page is hidden, so each return asks for a new one.
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setReturns((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => keepAwake(`${id}${returns}`), [id, returns]);
}
