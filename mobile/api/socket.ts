import { onlineManager } from '@tanstack/react-query';
import {
  RECONNECT_MS,
  type AckData,
  type ClientEvent,
  type ClientPayload,
  type PlatformName,
  type ServerEvent,
  type ServerEvents,
} from '@voicematch/protocol';
import { AppState, Platform } from 'react-native';
import { isAway } from '../platform/away';
import { watchNetwork } from '../platform/network';
import { useConnection } from '../stores/connection';
import { currentToken } from '../stores/session';
import { createListeners } from '../utils/listeners';
import { deviceTimeZone } from '../utils/timeZone';
import { ApiError, OFFLINE, TIMEOUT } from './ApiError';
import { heedRefusal } from './http';
import { Lifeline } from './lifeline';
import { dialServer, type Line } from './transport';

const received = createListeners<{ event: ServerEvent; payload: unknown }>();
const connected = createListeners();
let lifeline: Lifeline | null = null;

/** Each returns a function that unsubscribes. */
export const onConnected = connected.add;

export function onServerEvent<E extends ServerEvent>(
  name: E,
  handle: (payload: ServerEvents[E]) => void,
): () => void {
  return received.add(({ event, payload }) => event === name && handle(payload as ServerEvents[E]));
}

function setOnline(online: boolean): void {
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

function dial(): void {
  lifeline?.stop();
  useConnection.setState({ replaced: false });
  const own: Lifeline = new Lifeline(dialServer, {
    handshake: () => ({
      token: currentToken() ?? '',
      timeZone: deviceTimeZone(),
      platform: Platform.OS as PlatformName,
      away: isAway(),
    }),
    opened() {
      setOnline(true);
      // The app may have left or returned since the handshake was written.
      tell('presence', { state: isAway() ? 'away' : 'active' });
      connected.tell();
    },
    closed(refusal) {
      setOnline(false);
      // One that signs the member out, or shows a notice, also closes the socket for good.
      if (refusal) heedRefusal(refusal);
    },
    received: (event, payload) => received.tell({ event, payload }),
  });
  lifeline = own;
  own.redial();
}

/** Takes the sign-in back from the tab that took it. */
export const takeBack = dial;

/** Keeps a socket open, until the returned function is called. */
export function openSocket(): () => void {
  const hurry = (): void => void (lifeline?.openLine || lifeline?.redial());
  const restart = (): void => lifeline?.redial();
  const foreground = AppState.addEventListener('change', () => {
    tell('presence', { state: isAway() ? 'away' : 'active' });
    if (!isAway()) hurry();
  });
  const unsubscribes = [
    () => foreground.remove(),
    watchNetwork({ lost: restart, moved: restart, reachable: hurry }),
    onServerEvent('activity.changed', (activity) =>
      lifeline?.setBusy(activity.state !== 'idle' && !activity.elsewhere),
    ),
    // After `revoked`, the next handshake's refusal says why.
    onServerEvent('session.ended', ({ cause }) => {
      if (cause !== 'replaced') return;
      lifeline?.stop();
      useConnection.setState({ online: false, replaced: true });
    }),
  ];
  dial();
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    lifeline?.stop();
    lifeline = null;
    setOnline(true);
  };
}

/** Sends an event once, if the socket is open, for when a late copy would do more harm than good. */
export function tell<E extends ClientEvent>(event: E, payload: ClientPayload<E>): void {
  lifeline?.openLine?.send(event, payload).catch(() => {});
}

function lineBy(deadline: number): Promise<Line> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new ApiError(OFFLINE));
    }, deadline - Date.now());
    const unsubscribe = onConnected(() => {
      unsubscribe();
      clearTimeout(timer);
      resolve(lifeline?.openLine as Line);
    });
  });
}

/**
 * Sends an event and resolves to its acknowledgement. Every event is safe to repeat, so one that a
 * short drop swallowed is sent again. It rejects only with an `ApiError`.
 */
export async function command<E extends ClientEvent>(
  event: E,
  payload: ClientPayload<E>,
): Promise<AckData<E>> {
  const token = currentToken();
  const deadline = Date.now() + RECONNECT_MS;
  for (;;) {
    const line = lifeline?.openLine ?? (await lineBy(deadline));
    // What one account asked for must not be sent as the next.
    if (token !== currentToken()) throw new ApiError(OFFLINE);
    const ack = await line.send(event, payload).catch(() => null);
    if (ack?.ok) return ack;
    if (ack) throw heedRefusal(ack);
    if (line === lifeline?.openLine) {
      lifeline.redial();
      throw new ApiError(TIMEOUT);
    }
  }
}
