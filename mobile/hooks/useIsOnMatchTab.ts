import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** For what is drawn outside the navigator, and so has no route of its own. */
export function useIsOnMatchTab(): boolean {
  const container = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (changed: () => void) => container?.addListener('state', changed) ?? (() => {}),
    [container],
  );
  return useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name === 'Match');
}
