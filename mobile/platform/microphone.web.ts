import type { Microphone, MicrophoneProblem } from './mediaTypes';

const VOICE = { echoCancellation: true, noiseSuppression: true, autoGainControl: true };

const PROBLEMS: Record<string, MicrophoneProblem> = {
  NotAllowedError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

/** A browser asks only when the microphone is opened, so the first time it is, for an instant. */
export async function requestMicrophone(): Promise<'granted' | MicrophoneProblem> {
  if (!window.isSecureContext) return 'insecure';
  const permission = await navigator.permissions.query({ name: 'microphone' }).catch(() => null);
  if (permission?.state === 'granted') {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some(({ kind }) => kind === 'audioinput') ? 'granted' : 'missing';
  }
  const microphone = await openMicrophone();
  if (typeof microphone === 'string') return microphone;
  microphone.release();
  return 'granted';
}

export async function openMicrophone(): Promise<Microphone | MicrophoneProblem> {
  if (!window.isSecureContext) return 'insecure';
  try {
    const [track] = (await navigator.mediaDevices.getUserMedia({ audio: VOICE })).getAudioTracks();
    return track ? { track, release: () => track.stop() } : 'missing';
  } catch (error) {
    return PROBLEMS[(error as Error).name] ?? 'missing';
  }
}

export const openMicrophoneSettings: (() => Promise<void>) | null = null;
