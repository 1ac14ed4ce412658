import { isOwn } from '@voicematch/protocol';
import { selectShown, useActivity, type ActivityState } from '../stores/activity';
import { activityAlert } from '../stores/activityAlert';
import { SOMEONE_WAITING, useWaiting } from '../stores/waiting';

function selectTitle(state: ActivityState): string | null {
  const activity = selectShown(state);
  const alert = activityAlert({ ...state, activity });
  if (alert) return alert.topic === 'ring' ? '● Incoming call' : `● ${alert.title}`;
  return isOwn(activity) && activity.state === 'searching' ? 'Searching…' : null;
}

/** What a browser's tab says in place of the screen's name, for a member in another tab. */
export function useTabAlert(): string | null {
  const title = useActivity(selectTitle);
  return useWaiting((notice) => notice.interrupt) ? `● ${SOMEONE_WAITING}` : title;
}
