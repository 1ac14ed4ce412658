import { decide, hangUp } from '../../stores/actions';
import { channelOf, useActivity } from '../../stores/activity';

/** Leaves the preview or call, if it is still the one with this member. */
export function leaveMember(userId: string): void {
  const { activity } = useActivity.getState();
  if (channelOf(activity)?.partner.id !== userId) return;
  if (activity.state === 'in_call') hangUp();
  else decide('skip').catch(() => undefined);
}
