import { isOwn, type Activity, type TicketView } from '@voicematch/protocol';
import { create } from 'zustand';
import type { MicrophoneProblem } from '../platform/mediaTypes';
import {
  INITIAL_ACTIVITY,
  reduceActivity,
  type ActivityEvent,
  type ActivityState,
} from './activityReducer';

export { channelOf, ticketIdOf, type ActivityState, type EndedCall } from './activityReducer';

/** What the member is doing. Screens change it through `actions`. */
export const useActivity = create<ActivityState>(() => INITIAL_ACTIVITY);

export function dispatch(event: ActivityEvent): void {
  useActivity.setState((state) => reduceActivity(state, event), true);
}

/** The activity that the live screens draw. */
export const selectShown = (state: ActivityState): Activity =>
  state.outgoingPreview ?? state.activity;

/** The ticket to show in the search bar, if the member has put a search away. */
export const selectMinimisedTicket = ({ activity, minimised }: ActivityState): TicketView | null =>
  minimised && isOwn(activity) && activity.state === 'searching' ? activity.ticket : null;

export const selectMicrophoneProblem = ({ microphone }: ActivityState): MicrophoneProblem | null =>
  microphone === 'unknown' || microphone === 'granted' ? null : microphone;
