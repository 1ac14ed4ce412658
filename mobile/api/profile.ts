import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Profile, RouteInput } from '@voicematch/protocol';
import { explainIfUnanswered } from './ApiError';
import { uploadAvatar } from './avatar';
import { ApiError, request } from './http';
import { updateMe } from './me';

export type ProfileDraft = RouteInput<'PUT /me/profile'>['body'];

interface ProfileChange {
  /** A first profile, whole. */
  created?: ProfileDraft;
  /** Only the fields that were edited, so that another device's changes to the rest stay. */
  edited?: Partial<ProfileDraft>;
  onFieldsSaved: () => void;
  /** A new photo's address on this device, null to remove the present one, or undefined to keep it. */
  avatar?: string | null;
}

async function apply(reply: Promise<Profile>): Promise<void> {
  const profile = await reply;
  await updateMe((me) => ({ ...me, profile }));
}

const inDoubt = explainIfUnanswered('Your changes may already be saved.');

/** The fields are saved before the photo. If only the photo fails, the error says so. */
async function saveProfile({
  created,
  edited,
  onFieldsSaved,
  avatar,
}: ProfileChange): Promise<void> {
  if (created) await apply(request('PUT /me/profile', { body: created })).catch(inDoubt);
  if (edited) await apply(request('PATCH /me/profile', { body: edited })).catch(inDoubt);
  onFieldsSaved();
  if (avatar === undefined) return;
  await apply(avatar ? uploadAvatar(avatar) : request('DELETE /me/avatar')).catch(
    ({ code, message }: ApiError) => {
      const outcome =
        created || edited ? 'Everything but the photo is saved.' : 'The photo didn’t go through.';
      throw new ApiError({ code, message: `${outcome} ${message}` });
    },
  );
}

export function useSaveProfile(): UseMutationResult<void, ApiError, ProfileChange> {
  return useMutation({ mutationFn: saveProfile });
}
