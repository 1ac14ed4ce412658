import { isOwn } from '@voicematch/protocol';
import { useConnection } from '../api/connection';
import { selectShown, useActivity, type ActivityState } from '../stores/activity';
import { activityAlert } from '../stores/activityAlert';
import { SOMEONE_WAITING, useWaiting } from '../stores/waiting';

function titleFor(state: ActivityState, online: boolean): string | null {
  const activity = selectShown(state);
  const alert = activityAlert({ ...state, activity });
  if (alert) return alert.topic === 'ring' ? '● Incoming call' : `● ${alert.title}`;
  if (!isOwn(activity) || activity.state !== 'searching') return null;
  return online ? 'Searching…' : 'Reconnecting…';
}

/** What a browser's tab says in place of the screen's name, for a member in another tab. */
export function useTabAlert(): string | null {
  const online = useConnection((connection) => connection.online);
  const title = useActivity((state) => titleFor(state, online));
  return useWaiting((notice) => notice.interrupt) ? `● ${SOMEONE_WAITING}` : title;
}
