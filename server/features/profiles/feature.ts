import { HOUR, routes, type Profile } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/tables';
import { requireAccount } from '../../members/accounts';
import { editCard } from '../../members/cardHistory';
import { accountChanged } from '../../members/outboundEvents';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Feature } from '../registry';
import { toAvatarImage } from './avatarImage';
import { clearProfile, toProfile, updateProfile } from './queries';

export const profilesFeature: Feature = ({ route, http, onDeletion }, context) => {
  const { db, clock, filter } = context;
  const uploads = context.rateLimit({
    name: 'avatar',
    max: 20,
    perMs: HOUR,
    message: "You've changed your photo too often. Try again in an hour.",
  });

  /** A search under way shows the new card too. */
  function changeCard(userId: string, change: (db: Db) => Promise<Profile>): Promise<Profile> {
    return changeMembers(context, [userId], ({ db, statuses, events }) => {
      requireAccount(statuses.get(userId));
      events.push(accountChanged(userId));
      return editCard(db, { userId, at: clock.now() }, () => change(db));
    });
  }

  function replaceAvatar(userId: string, image: Buffer | null): Promise<Profile> {
    return changeCard(userId, async (db) => {
      const id = randomUUID();
      await db.deleteFrom('avatars').where('userId', '=', userId).execute();
      if (image) await db.insertInto('avatars').values({ id, userId, image }).execute();
      return updateProfile(db, userId, { avatarId: image && id });
    });
  }

  function checkText(fields: Partial<Pick<Profile, 'nickname' | 'bio'>>): void {
    for (const field of ['nickname', 'bio'] as const) {
      filter.require(fields[field] ?? '', field);
    }
  }

  route('PUT /me/profile', async ({ caller: { userId }, body }) => {
    checkText(body);
    return changeCard(userId, (db) =>
      db
        .insertInto('profiles')
        .values({ userId, ...body, lastSeenAt: clock.now() })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(body))
        .returningAll()
        .executeTakeFirstOrThrow()
        .then(toProfile),
    );
  });

  route('PATCH /me/profile', async ({ caller: { userId }, body }) => {
    checkText(body);
    // Setting the id to itself keeps the statement valid when no field is given.
    return changeCard(userId, (db) => updateProfile(db, userId, { userId, ...body }));
  });

  route(
    'PUT /me/avatar',
    async ({ caller, body }) => replaceAvatar(caller.userId, await toAvatarImage(body)),
    ({ userId }) => uploads.take(userId),
  );

  route('DELETE /me/avatar', ({ caller }) => replaceAvatar(caller.userId, null));

  const { summary, access, params } = routes['GET /avatars/:id'];
  http.get<{ Params: { id: string } }>(
    '/avatars/:id',
    { config: { access }, schema: { summary, params } },
    async (request, reply) => {
      const avatar = await db
        .selectFrom('avatars')
        .select('image')
        .where('id', '=', request.params.id)
        .executeTakeFirst();
      if (!avatar) throw new Refusal('not_found');
      // Private, so that no shared cache goes on serving a photo that was removed.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=86400')
        .send(avatar.image);
    },
  );

  // A blank profile stays, for the calls and reports that name it.
  onDeletion({
    erase: (userId, { db }) =>
      clearProfile(db, userId, {
        nickname: 'Deleted member',
        gender: 'other',
        type: null,
        lastSeenAt: clock.now(),
      }),
  });
};
