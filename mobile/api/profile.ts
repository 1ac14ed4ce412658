import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteInput } from '@voicematch/protocol';
import { uploadAvatar } from './avatar';
import { request, type ApiError } from './http';
import { updateMe } from './me';

export type ProfileDraft = RouteInput<'PUT /me/profile'>['body'];

interface ProfileChange {
  draft: ProfileDraft;
  /** A new photo's address on this device, null to remove the present one, or undefined to keep it. */
  avatar?: string | null;
}

export function useSaveProfile(): UseMutationResult<void, ApiError, ProfileChange> {
  return useMutation({
    mutationFn: async ({ draft, avatar }: ProfileChange) => {
      let profile = await request('PUT /me/profile', { body: draft });
      if (avatar) profile = await uploadAvatar(avatar);
      if (avatar === null) profile = await request('DELETE /me/avatar');
      await updateMe((me) => ({ ...me, profile }));
    },
  });
}
