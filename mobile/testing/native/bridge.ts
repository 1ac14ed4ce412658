// What lies between JavaScript and a native module: only plain data crosses, and later.
import type { PhoneSystem } from './inCallModule';

/** Set by the test, ahead of the bundle. */
export const system = (globalThis as unknown as { phoneSystem: PhoneSystem }).phoneSystem;

type Listener = (payload: unknown) => void;

export class Emitter {
  private readonly listeners = new Set<{ event: string; listener: Listener }>();

  addListener(event: string, listener: Listener): { remove(): void } {
    const entry = { event, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  emit(event: string, payload: unknown): void {
    for (const entry of [...this.listeners]) if (entry.event === event) entry.listener(payload);
  }
}

/** Also what react-native-webrtc gets when it imports React Native's own emitter. */
export default Emitter;

export const deviceEvents = new Emitter();

/** Drops methods and classes, as the bridge does. */
export const plain = <T>(value: T): T =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export function sendEvent(event: string, payload: object): void {
  const sent = plain(payload);
  void nextTask().then(() => deviceEvents.emit(event, sent));
}

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Each method has its own arguments.
type Methods = Record<string, (...values: any[]) => unknown>;

/** Methods that begin on the module's own thread, in the order they were called, and reply later. */
export function onNativeThread(methods: Methods): Methods {
  const wrapped = Object.entries(methods).map(([name, method]) => [
    name,
    async (...values: unknown[]) => {
      const sent = values.map((value) => (typeof value === 'function' ? value : plain(value)));
      await Promise.resolve();
      const result = plain(await method(...sent));
      await nextTask();
      return result;
    },
  ]);
  return Object.fromEntries(wrapped);
}
