import { isOwn, type Activity, type ProposalView } from '@voicematch/protocol';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import type { Alert, Topic } from '../alerts/types';
import { onServerEvent } from '../api/socket';
import { push } from '../platform/push';
import { useActivity } from './activity';
import { useAlertChoices, type AlertKind } from './alertChoices';

function ringIn(activity: Activity): ProposalView | undefined {
  const previewing = isOwn(activity) && activity.state === 'previewing';
  return previewing && activity.proposal.role === 'callee' ? activity.proposal : undefined;
}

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

  function raise(kind: AlertKind, alert: Omit<Alert, 'silent'>): void {
    // In front, the app itself announces a ring or a report on any screen.
    const inView = kind === 'rings' || kind === 'reports' || alert.topic === onScreen();
    if (!useAlertChoices.getState()[kind] || (inView && AppState.currentState === 'active')) return;
    enqueue(async () => {
      if (!(await push.register())) return;
      // Another sound can silence a call on iOS, and a search can become one at any moment.
      await push.show({ ...alert, silent: useActivity.getState().activity.state !== 'idle' });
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
    useActivity.subscribe(({ activity }, before) => {
      const ring = ringIn(activity);
      if (ring?.proposalId === ringIn(before.activity)?.proposalId) return;
      if (!ring) return dismiss('ring');
      raise('rings', { topic: 'ring', title: ring.partner.nickname, body: 'Is calling you' });
    }),
  ];
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    dismiss();
  };
}
