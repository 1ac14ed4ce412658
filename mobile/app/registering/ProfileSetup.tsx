import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { StepHeader } from '../../components/StepHeader';
import { Button, ErrorNotice, Screen, Text } from '../../components/ui';
import { space } from '../../constants';
import { useProfileForm } from '../../hooks/useProfileForm';

export function ProfileSetup(): ReactElement {
  const editor = useProfileForm(null);
  return (
    <Screen
      header={<StepHeader step={2} />}
      footer={
        <>
          <ErrorNotice error={editor.error} />
          <Button label="Continue" loading={editor.saving} onPress={editor.save} />
        </>
      }
    >
      <View style={{ gap: space.xs }}>
        <Text role="heading" variant="title">
          Set up your profile
        </Text>
        <Text tone="quiet">
          People see your photo, nickname and bio before a call. You can change them later.
        </Text>
      </View>
      <ProfileFields editor={editor} />
    </Screen>
  );
}
