import { SECOND } from '@voicematch/protocol';
import { useEffect } from 'react';
import { refreshMe, updateMe, useMe } from '../api/me';
import { onServerEvent } from '../api/socket';

/** Keeps "N of 5 left today" right across midnight, and when another device uses a search. */
export function useGenderCounter(): void {
  const resetInMs = useMe().genderSearchesResetInMs;

  useEffect(() => {
    if (!resetInMs) return;
    // Timers stand still while a device sleeps, but the account is also fetched on waking.
    const timer = setTimeout(refreshMe, resetInMs + SECOND);
    return () => clearTimeout(timer);
  }, [resetInMs]);

  useEffect(
    () =>
      onServerEvent('genderSearches.changed', ({ left, resetsInMs }) =>
        updateMe((me) => ({
          ...me,
          genderSearchesLeft: left,
          genderSearchesResetInMs: resetsInMs,
        })),
      ),
    [],
  );
}
