import type { Inbox } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { unseenMissedCalls } from '../missedCalls/reading';
import { countUnreadChats } from './list';
import { countRequests } from './requests';

export async function readInbox(db: Db, userId: string): Promise<Inbox> {
  return {
    requests: await countRequests(db, userId),
    unreadChats: await countUnreadChats(db, userId),
    missedCalls: (await unseenMissedCalls(db, userId)).size,
  };
}
