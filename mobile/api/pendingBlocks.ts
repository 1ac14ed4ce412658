import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@voicematch/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ApiError } from './ApiError';
import { sendBlock } from './safety';
import { onSessionEnd } from './session';
import { onConnected } from './socket';

const RETRY_MS = 5 * SECOND;
/** Asking again can't help with these. */
const FINAL: ApiError['code'][] = ['not_found', 'invalid'];

/** Blocks that the server has not confirmed. They are kept on the device, to outlive the app. */
const usePendingBlocks = create(
  persist(() => ({ userIds: [] as string[] }), {
    name: 'voicematch.pendingBlocks',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
onSessionEnd(() => usePendingBlocks.setState({ userIds: [] }));

function setPending(userId: string, pending: boolean): void {
  const others = usePendingBlocks.getState().userIds.filter((id) => id !== userId);
  usePendingBlocks.setState({ userIds: pending ? [...others, userId] : others });
}

/** Resolves to whether the matter is settled. */
async function send(userId: string): Promise<boolean> {
  const settled = await sendBlock(userId).then(
    () => true,
    (error: ApiError) => FINAL.includes(error.code),
  );
  if (settled) setPending(userId, false);
  return settled;
}

/** Resolves to true if the server has answered. If not, the block is sent again until it has. */
export function blockDurably(userId: string): Promise<boolean> {
  setPending(userId, true);
  return send(userId);
}

/** Keeps sending the unconfirmed blocks, until the returned function is called. */
export function resendPendingBlocks(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleRetry(): void {
    clearTimeout(timer);
    if (usePendingBlocks.getState().userIds.length > 0) timer = setTimeout(sendAll, RETRY_MS);
  }
  function sendAll(): void {
    for (const userId of usePendingBlocks.getState().userIds) void send(userId);
    scheduleRetry();
  }
  const unsubscribes = [onConnected(sendAll), usePendingBlocks.subscribe(scheduleRetry)];
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    clearTimeout(timer);
  };
}
