import type { Profile } from '@voicematch/protocol';
import { readPhoto } from '../platform/photoFile';
import { ApiError } from './ApiError';
import { request } from './http';

/** `uri` is what `chooseAvatar` gave. Like `request`, it rejects only with an `ApiError`. */
export async function uploadAvatar(uri: string): Promise<Profile> {
  // A phone that is short of room may have emptied its cache since.
  const body = await readPhoto(uri).catch(() => {
    throw new ApiError({ code: 'invalid', message: 'That photo is gone. Choose it again.' });
  });
  return request('PUT /me/avatar', { body });
}
