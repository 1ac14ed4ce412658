import { forgetIdleTokens, sessionEnded, signOutDevice } from '../../members/sessions';
import { releaseExpiredNames } from '../../members/usernames';
import { readInbox } from '../friends/inbox';
import { listFriends } from '../friends/list';
import { listRequests } from '../friends/requests';
import type { Feature } from '../registry';
import { deleteAccount } from './deletion';
import { Erasure } from './erasure';
import { readMe } from './me';

export const accountsFeature: Feature = ({ route, job, http, erasers }, context) => {
  const { db, clock } = context;
  const erasure = new Erasure(context, erasers);
  http.addHook('onClose', () => erasure.stop());

  route('GET /me', ({ caller }) => readMe(context, caller));

  route('GET /catch-up', async ({ caller }) => ({
    me: await readMe(context, caller),
    inbox: await readInbox(db, caller.userId),
    friends: await listFriends(context, caller.userId, {}),
    requests: await listRequests(db, caller.userId, undefined),
  }));

  route('DELETE /auth/session', async ({ caller: { userId, deviceId } }) => {
    await signOutDevice(context, deviceId);
    context.emit([sessionEnded(userId, deviceId)]);
  });

  route('DELETE /me', ({ caller }) => deleteAccount(context, erasure, caller.userId));

  // Not awaited, so that neither other jobs nor a shutdown wait for a long history.
  job(async () => void erasure.resume());
  job(() => forgetIdleTokens(context));
  job(() => releaseExpiredNames(db, clock.now()));
};
