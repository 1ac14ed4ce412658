import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  isOwn,
  type Activity,
  type ChannelView,
  type ServerEvents,
  type Signal,
} from '@voicematch/protocol';
import { create } from 'zustand';
import { command, sendOnce } from '../api/socket';
import type { MicrophoneProblem } from '../platform/mediaTypes';
import { clockNow } from '../utils/clock';
import { CallEngine, FIRST_STATUS } from '../voice/engine';
import type { CallStatus, SoundTime } from '../voice/types';
import { channelOf } from './activity';
import { useReportForms } from './reportForm';
import { SoundReports } from './soundReports';

/** How the call on this device is going. */
export const useCall = create<CallStatus>(() => FIRST_STATUS);

export interface VoiceFailureHandlers {
  /** `midCall` means that a call under way has waited for the microphone in vain. */
  microphoneFailed(problem: MicrophoneProblem, midCall: boolean): void;
  gaveUp(): void;
}

/** Holds the channel of a muted call, so that reloading the app does not unmute it. */
const MUTED_KEY = 'voicematch.mutedCall';

/** The partner sees each of these as "muted". */
const SILENCERS: (keyof CallStatus)[] = ['muted', 'interrupted', 'paused', 'microphoneDeadline'];

let engine: CallEngine | null = null;
let soundReports: SoundReports | null = null;
/** The microphone stays closed until a rejoined call has its mute back. */
let muteRestored: Promise<void> | null = null;

function createEngine(channel: ChannelView, onFailure: VoiceFailureHandlers): CallEngine {
  const { channelName } = channel;
  useCall.setState(FIRST_STATUS);
  soundReports = new SoundReports(channelName);
  return new CallEngine(channel, {
    gaveUp: onFailure.gaveUp,
    microphoneFailed: (problem) =>
      onFailure.microphoneFailed(problem, !!engine?.sound.waitsForMicrophone),
    send: (signal) => sendOnce('call.signal', { ...signal, channelName }),
    refreshIce: async () => (await command('call.refresh', { channelName })).ice,
    changed(status) {
      useCall.setState(status);
      if (SILENCERS.some((field) => field in status)) sendMuted();
      soundReports?.update(soundTime());
    },
  });
}

async function restoreMute({ channelName, sound }: CallEngine): Promise<void> {
  const muted = await AsyncStorage.getItem(MUTED_KEY).catch(() => null);
  if (muted === channelName && engine?.sound === sound) sound.setMuted(true);
}

/** A report form that was opened in this preview or call stops its sound both ways. */
function pauseWhileReporting(): void {
  const { drafts } = useReportForms.getState();
  const paused = drafts.some(({ channelName }) => channelName === engine?.channelName);
  if (paused !== useCall.getState().paused) engine?.sound.setPaused(paused);
}
useReportForms.subscribe(pauseWhileReporting);

/** Of the current call. */
export function soundTime(): SoundTime {
  return engine?.soundTime ?? { talkedMs: 0, flowing: false };
}

export function stopVoice(): void {
  if (engine?.soundTime) soundReports?.finish(soundTime().talkedMs);
  soundReports = null;
  engine?.close();
  engine = null;
}

/** Brings the voice in line with the activity. Resolves once a call's sound is switched on. */
export async function syncVoice(
  activity: Activity,
  onFailure: VoiceFailureHandlers,
): Promise<void> {
  const channel = channelOf(activity);
  if (engine?.channelName !== channel?.channelName) stopVoice();
  if (!channel || !isOwn(activity)) return;
  if (!engine) {
    engine = createEngine(channel, onFailure);
    pauseWhileReporting();
    muteRestored = activity.state === 'in_call' ? restoreMute(engine) : null;
  }
  if (activity.state === 'previewing') {
    engine.preview(channel);
    if (activity.proposal.saidCall) void openMicrophoneFor(channel.channelName);
  } else if (activity.state === 'in_call') {
    const { partnerReturnsInMs } = activity.call;
    const { sound } = engine;
    const opened = muteRestored?.then(() => sound.open()) ?? sound.open();
    const begun = engine.begin(activity.call);
    engine.setPartnerDeadline(partnerReturnsInMs === null ? null : clockNow() + partnerReturnsInMs);
    await Promise.all([begun, opened]);
    if (engine?.sound !== sound) return;
    // The server forgets the mute in a restart, and never heard a change made offline.
    sendMuted();
    // Also at zero, since a call without any report counts from start to end.
    soundReports?.send(soundTime());
  }
}

/** Opens the microphone, once the member has said Call. Nothing is sent before the call is ready. */
export async function openMicrophoneFor(channelName: string): Promise<boolean> {
  if (engine?.channelName !== channelName) return false;
  const { sound } = engine;
  await sound.open();
  return sound.track !== null;
}

/** The server says this just ahead of the new activity, which the screens take a moment over. */
export function callReady({ channelName }: ServerEvents['call.ready']): void {
  if (engine?.channelName === channelName) void engine.startSound();
}

export function receiveSignal(signal: Signal): void {
  engine?.receive(signal);
}

function sendMuted(): void {
  if (engine) sendOnce('call.mute', { callId: engine.channelName, muted: engine.sound.silenced });
}

export function setVoiceOnline(online: boolean): void {
  engine?.setOnline(online);
}

export function setMuted(muted: boolean): void {
  if (!engine) return;
  engine.sound.setMuted(muted);
  AsyncStorage.setItem(MUTED_KEY, muted ? engine.channelName : '').catch(() => {});
}

export function setSpeaker(speaker: boolean): void {
  engine?.sound.setSpeaker(speaker);
}
