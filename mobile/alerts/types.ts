export type PushPermission = 'unasked' | 'granted' | 'refused' | 'unsupported';

/** What a notification is about. A newer one with the same topic replaces the older. */
export type Topic =
  'match' | 'search' | 'waiting' | 'ring' | 'missed' | 'requests' | 'reports' | `chat/${string}`;

export interface Alert {
  topic: Topic;
  title: string;
  body: string;
  silent: boolean;
  /** Set if it is true only for the moment, and so must not outlive the page that raised it. */
  fleeting?: boolean;
}

/** The token of the local version, which no push vendor has issued. */
export const LOCAL_TOKEN = 'local';

export interface PushService {
  /** Never prompts. */
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** The device's token, or null without permission. */
  register(): Promise<string | null>;
  /** Calls `handler` when a notification is tapped. Returns a function that unsubscribes. */
  onNotification(handler: (topic: Topic) => void): () => void;
  show(alert: Alert): Promise<void>;
  /** Without a topic, takes down all of them. */
  dismiss(topic?: Topic): Promise<void>;
  /** Null where a page has no way to open them. */
  openSettings: (() => Promise<void>) | null;
}
