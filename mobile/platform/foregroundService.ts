import { SECOND } from '@voicematch/protocol';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { callPalettes } from '../constants/colors';

const NOTIFICATION = {
  taskName: 'call',
  taskTitle: 'Voice Match call',
  taskDesc: 'Tap to return to your call.',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: callPalettes.light.screen,
};
const START_MS = 5 * SECOND;

/** Starts and stops run in order, so that one call's stop never hits the next call's service. */
const queue = pLimit(1);
// Without the service, the call still works for as long as the screen is on.
const enqueue = (step: () => Promise<void>): void => void queue(step).catch(() => {});

/** Resolves once the service is in the foreground: Android kills an app that stops it sooner. */
function start(): Promise<void> {
  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(resolve, START_MS);
    const task = (): Promise<void> => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    BackgroundService.start(task, { ...NOTIFICATION, foregroundServiceType: ['microphone'] }).catch(
      reject,
    );
  });
}

/**
 * Keeps Android's microphone and timers running behind a locked screen, until the returned function
 * is called. The microphone permission must be held. iOS needs only its `audio` background mode.
 */
export function holdCallService(): () => void {
  if (Platform.OS !== 'android') return () => {};
  let started = false;
  let released = false;
  // Starting it from the background is a crash on Android 14, so it waits for the member's return.
  const startIfInFront = (): void =>
    enqueue(async () => {
      if (started || released || AppState.currentState !== 'active') return;
      started = true;
      await start();
    });
  const subscription = AppState.addEventListener('change', startIfInFront);
  startIfInFront();
  return () => {
    released = true;
    subscription.remove();
    enqueue(async () => (started ? BackgroundService.stop() : undefined));
  };
}
