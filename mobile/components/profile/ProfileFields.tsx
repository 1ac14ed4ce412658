import { LENGTHS } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { ProfileEditor } from '../../hooks/useProfileForm';
import { genderOptions } from '../../utils/gender';
import { Choices, FieldError, FormField, Text } from '../ui';
import { AvatarPicker } from './AvatarPicker';

export function ProfileFields({ editor }: { editor: ProfileEditor }): ReactElement {
  const { control } = editor;
  const nickname = useWatch({ control, name: 'nickname' });
  const gender = useController({ control, name: 'gender' });
  return (
    <>
      <AvatarPicker nickname={nickname} url={editor.avatarUrl} onChange={editor.setAvatar} />
      <FormField
        control={control}
        name="nickname"
        label="Nickname"
        limit={LENGTHS.nickname.max}
        placeholder="What should people call you?"
        autoComplete="off"
        autoCorrect={false}
      />
      <View style={{ gap: 6 }}>
        <Text variant="small" strong>
          Gender
        </Text>
        <Choices
          label="Gender"
          options={genderOptions}
          value={gender.field.value}
          onChange={gender.field.onChange}
        />
        <FieldError message={gender.fieldState.error?.message} />
      </View>
      <FormField
        control={control}
        name="bio"
        label="Bio"
        limit={LENGTHS.bio.max}
        placeholder="What do you like talking about?"
        hint="Optional. The first line is shown before a call."
        multiline
      />
    </>
  );
}
