import { useEffect } from 'react';
import { refreshMe } from '../api/me';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { onServerEvent } from '../api/socket';

function refreshAccount(): void {
  void refreshMe();
  for (const name of ['subscription', 'quizResults', 'acceptances', 'removals'] as const) {
    void queryClient.invalidateQueries({ queryKey: queryKeys[name] });
  }
}

/** Follows what the member's other devices, or a moderator, change in the account. */
export function useAccountEvents(): void {
  useEffect(() => onServerEvent('account.changed', refreshAccount), []);
}
