/** Where a tapped notification leads. A ring needs no place: it covers every screen. */
export type PushTarget =
  { kind: 'messages'; userId: string } | { kind: 'requests' | 'calls' | 'reports' };

export interface PushNote {
  title: string;
  body: string;
  target: PushTarget;
  silent?: boolean;
}

export interface PushService {
  requestPermission(): Promise<boolean>;
  /** The device's token, or null without permission. */
  register(): Promise<string | null>;
  /** Reports taps, until the returned function is called. */
  onNotification(handler: (target: PushTarget) => void): () => void;
  show(note: PushNote): Promise<void>;
  /** Takes down everything that is showing. */
  clear(): Promise<void>;
}

/** Local notifications need no address, so every device has the same one. */
export const LOCAL_TOKEN = 'local';
