import { useEffect } from 'react';
import { openSocket } from '../api/socket';
import { startActivitySync } from '../stores/activitySync';

/** Keeps the socket open, and the activity and its voice in step with the server, while mounted. */
export function useServerConnection(): void {
  useEffect(startActivitySync, []);
  useEffect(openSocket, []);
}
