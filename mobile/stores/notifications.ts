import pLimit from 'p-limit';
import type { Alert, Topic } from '../alerts/types';
import { onServerEvent } from '../api/socket';
import { isInFront, watchPresence } from '../platform/presence';
import { push } from '../platform/push';
import { useActivity } from './activity';
import { activityAlert } from './activityAlert';
import { useAlertChoices, type AlertKind } from './alertChoices';
import { SOMEONE_WAITING, useWaiting } from './waiting';

/**
 * Turns the server's events into notifications, until the returned function is called.
 * `onScreen` names the topic that the open screen already shows, if any.
 */
export function startNotifications(ownId: string, onScreen: () => Topic | undefined): () => void {
  // In order, so that a notification is never put up after it was to be taken down.
  const queue = pLimit(1);
  // The app itself shows everything that a failed notification would have said.
  const enqueue = (step: () => Promise<void>): void => void queue(step).catch(() => {});
  const dismiss = (topic?: Topic): void => enqueue(() => push.dismiss(topic));

  function raise(kind: AlertKind, alert: Omit<Alert, 'silent'> & Partial<Alert>): void {
    // In front, the app itself shows every other kind on any screen.
    const shownInApp = (kind !== 'messages' && kind !== 'requests') || alert.topic === onScreen();
    if (!useAlertChoices.getState()[kind] || (shownInApp && isInFront())) return;
    enqueue(async () => {
      if (!(await push.register())) return;
      // Another sound can silence a call on iOS, and a search can become one at any moment.
      await push.show({ silent: useActivity.getState().activity.state !== 'idle', ...alert });
    });
  }

  const unsubscribes = [
    onServerEvent('message.new', ({ from, text }) => {
      if (from.id === ownId) return;
      raise('messages', { topic: `chat/${from.id}`, title: from.nickname, body: text });
    }),
    onServerEvent('chat.read', ({ friendId }) => dismiss(`chat/${friendId}`)),
    onServerEvent('friend.request', ({ from }) =>
      raise('requests', { topic: 'requests', title: from.nickname, body: 'Wants to be friends' }),
    ),
    onServerEvent('report.new', () =>
      raise('reports', {
        topic: 'reports',
        title: 'New report',
        body: 'It is due within 24 hours.',
      }),
    ),
    onServerEvent('missedCalls.changed', ({ from }) => {
      if (from)
        raise('rings', {
          topic: 'missed',
          title: from.nickname,
          body: 'Missed call',
          silent: true,
        });
      else dismiss('missed');
    }),
    useActivity.subscribe((state, before) => {
      const [alert, earlier] = [activityAlert(state), activityAlert(before)];
      if (alert?.key === earlier?.key) return;
      if (earlier) dismiss(earlier.topic);
      if (alert) raise(alert.kind, alert);
    }),
    useWaiting.subscribe(({ interrupt }, before) => {
      if (interrupt === before.interrupt) return;
      if (!interrupt) return dismiss('waiting');
      raise('waiting', {
        topic: 'waiting',
        title: SOMEONE_WAITING,
        body: 'Start a search to meet them.',
        fleeting: true,
      });
    }),
    // The screen says what became of the search.
    watchPresence(() => isInFront() && dismiss('search')),
  ];
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    dismiss();
  };
}
