import { zodResolver } from '@hookform/resolvers/zod';
import { profileDraftSchema, type Profile } from '@voicematch/protocol';
import { useState } from 'react';
import { useForm, type Control, type GlobalError } from 'react-hook-form';
import { useSaveProfile, type ProfileDraft } from '../api/profile';
import { showRefusal } from './useSubmit';

export interface ProfileEditor {
  control: Control<ProfileDraft, unknown, ProfileDraft>;
  /** The photo to show: the saved one, or the one just chosen. */
  avatarUrl: string | null;
  /** Takes a chosen photo's address, or null for no photo. Nothing is sent until `save`. */
  setAvatar: (avatar: string | null) => void;
  unsaved: boolean;
  saving: boolean;
  saved: boolean;
  /** A failure that belongs to no one field. */
  error: GlobalError | undefined;
  save: () => void;
}

export function useProfileForm(profile: Profile | null): ProfileEditor {
  const saveProfile = useSaveProfile();
  const [avatar, setAvatar] = useState<string | null>();
  const form = useForm<ProfileDraft, unknown, ProfileDraft>({
    resolver: zodResolver(profileDraftSchema),
    defaultValues: {
      nickname: profile?.nickname ?? '',
      gender: profile?.gender,
      bio: profile?.bio ?? '',
    },
  });
  const { isDirty, errors } = form.formState;

  return {
    control: form.control,
    avatarUrl: avatar === undefined ? (profile?.avatarUrl ?? null) : avatar,
    setAvatar,
    unsaved: (isDirty || avatar !== undefined) && !saveProfile.isSuccess,
    saving: saveProfile.isPending,
    saved: saveProfile.isSuccess,
    error: errors.root,
    save: form.handleSubmit((draft) =>
      saveProfile.mutate({ draft, avatar }, { onError: (error) => showRefusal(form, error) }),
    ),
  };
}
