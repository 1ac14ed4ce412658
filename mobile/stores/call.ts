import { isOwn, type Activity, type ChannelView, type Signal } from '@voicematch/protocol';
import { create } from 'zustand';
import { command, tell } from '../api/socket';
import { CallEngine, FIRST_STATUS } from '../voice/engine';
import type { CallStatus, MicrophoneProblem } from '../voice/types';

/** How the call on this device is going. */
export const useCall = create<CallStatus>(() => FIRST_STATUS);

export interface VoiceTrouble {
  microphoneFailed(problem: MicrophoneProblem): void;
  gaveUp(): void;
}

let engine: CallEngine | null = null;

/** The preview or call that this device is in. */
export function channelOf(activity: Activity): ChannelView | null {
  if (!isOwn(activity) || activity.state === 'searching') return null;
  return activity.state === 'in_call' ? activity.call : activity.proposal;
}

function createEngine(channel: ChannelView, trouble: VoiceTrouble): CallEngine {
  const { channelName } = channel;
  useCall.setState(FIRST_STATUS);
  return new CallEngine(channel, {
    ...trouble,
    send: (signal) => tell('call.signal', { ...signal, channelName }),
    refreshIce: async () => (await command('call.refresh', { channelName })).ice,
    changed: (status) => useCall.setState(status),
  });
}

export function stopVoice(): void {
  engine?.close();
  engine = null;
}

/** Brings the voice in line with the activity. Resolves once a call's sound is switched on. */
export async function followWithVoice(activity: Activity, trouble: VoiceTrouble): Promise<void> {
  const channel = channelOf(activity);
  if (engine?.channelName !== channel?.channelName) stopVoice();
  if (!channel || !isOwn(activity)) return;
  engine ??= createEngine(channel, trouble);
  if (activity.state === 'previewing') {
    engine.preview(channel);
    if (activity.proposal.saidCall) readyMicrophone(channel.channelName);
  } else if (activity.state === 'in_call') {
    const { partnerReturnsInMs } = activity.call;
    readyMicrophone(channel.channelName);
    const begun = engine.begin(activity.call);
    engine.setPartnerDeadline(partnerReturnsInMs === null ? null : Date.now() + partnerReturnsInMs);
    await begun;
  }
}

/** Opens the microphone, once the member has said Call. Nothing is sent before the call is ready. */
export function readyMicrophone(channelName: string): void {
  if (engine?.channelName === channelName) void engine.sound.open();
}

export function hearSignal(signal: Signal): void {
  engine?.receive(signal);
}

function tellMuted(): void {
  if (engine) tell('call.mute', { callId: engine.channelName, muted: useCall.getState().muted });
}

export function setVoiceOnline(online: boolean): void {
  engine?.setOnline(online);
  // The server forgets it in a restart, and never heard a change made offline.
  if (online) tellMuted();
}

export function setMuted(muted: boolean): void {
  engine?.sound.setMuted(muted);
  tellMuted();
}

export function setSpeaker(speaker: boolean): void {
  engine?.sound.setSpeaker(speaker);
}
