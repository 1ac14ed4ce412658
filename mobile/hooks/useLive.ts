import { useEffect } from 'react';
import { openSocket } from '../api/socket';
import { followActivity } from '../stores/activity';

/** Keeps the socket open, and the activity and its voice followed, while mounted. */
export function useLive(): void {
  useEffect(followActivity, []);
  useEffect(openSocket, []);
}
