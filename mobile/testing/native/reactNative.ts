// Takes the place of `react-native` when the phone's code runs in a browser.
import { deviceEvents, onNativeThread, sendEvent, system } from './bridge';
import { createInCallModule, QUIET_PHONE } from './inCallModule';
import { WebRTCModule } from './webrtcModule';

export const phoneAudio = { ...QUIET_PHONE };
export const foregroundService = { running: false };

const headlessTasks = new Map<string, () => () => Promise<void>>();

const RNBackgroundActions = onNativeThread({
  start({ taskName }: { taskName: string }) {
    foregroundService.running = true;
    void headlessTasks.get(taskName)?.()();
  },
  stop: () => void (foregroundService.running = false),
});

export const NativeModules = {
  WebRTCModule,
  InCallManager: createInCallModule(system, phoneAudio, sendEvent),
  RNBackgroundActions,
};

export const Platform = { OS: system, Version: system === 'android' ? 35 : '27.0' };
export const AppState = {
  currentState: 'active',
  addEventListener: (): object => ({ remove() {} }),
};
export const AppRegistry = { registerHeadlessTask: headlessTasks.set.bind(headlessTasks) };
export const DeviceEventEmitter = deviceEvents;
export class NativeEventEmitter {
  addListener = deviceEvents.addListener.bind(deviceEvents);
}
export const PermissionsAndroid = {
  PERMISSIONS: {},
  RESULTS: { GRANTED: 'granted' },
  request: async (): Promise<string> => 'granted',
};

// The libraries import these, and a voice call never uses them.
export const Vibration = {};
export const UIManager = {};
export const requireNativeComponent = (): null => null;
export default {};
