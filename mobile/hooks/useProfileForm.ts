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
  photoUnsaved: boolean;
  unsaved: boolean;
  saving: boolean;
  saved: boolean;
  /** A failure that belongs to no one field. */
  error: GlobalError | undefined;
  save: () => void;
}

const FIELDS = ['nickname', 'gender', 'bio'] as const;

/** Fields that the member hasn't touched follow `profile`, which another device may change. */
export function useProfileForm(profile: Profile | null): ProfileEditor {
  const saveProfile = useSaveProfile();
  const [avatar, setAvatar] = useState<string | null>();
  const form = useForm<ProfileDraft, unknown, ProfileDraft>({
    resolver: zodResolver(profileDraftSchema),
    defaultValues: { nickname: '', bio: '' },
    values: profile
      ? { nickname: profile.nickname, gender: profile.gender, bio: profile.bio }
      : undefined,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, errors } = form.formState;
  const editedFields = FIELDS.filter((name) => dirtyFields[name]);
  const photoUnsaved = avatar !== undefined && !saveProfile.isSuccess;

  function save(draft: ProfileDraft): void {
    const edits = editedFields.map((name) => [name, draft[name]] as const);
    const edited = edits.length > 0 ? Object.fromEntries(edits) : undefined;
    const onFieldsSaved = (): void => form.reset(draft, { keepDirtyValues: false });
    saveProfile.mutate(
      { ...(profile ? { edited } : { created: draft }), onFieldsSaved, avatar },
      { onError: (error) => showRefusal(form, error) },
    );
  }

  return {
    control: form.control,
    avatarUrl: avatar === undefined ? (profile?.avatarUrl ?? null) : avatar,
    setAvatar,
    photoUnsaved,
    unsaved: photoUnsaved || editedFields.length > 0,
    saving: saveProfile.isPending,
    saved: saveProfile.isSuccess,
    error: errors.root,
    save: form.handleSubmit(save),
  };
}
