import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/me';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { StepHeader } from '../../components/StepHeader';
import { Button, ErrorNotice, Screen, Text } from '../../components/ui';
import { space } from '../../constants';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useOnboarding } from '../../stores/onboarding';

export function ProfileSetup(): ReactElement {
  const editor = useProfileForm(useMe().profile);
  const { photoUnsaved } = editor;
  useEffect(() => void useOnboarding.setState({ photoUnsaved }), [photoUnsaved]);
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
