import { useEffect, type ReactElement } from 'react';
import { useOwnProfile } from '../../api/me';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { Button, DiscardGuard, ErrorNotice, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useProfileForm } from '../../hooks/useProfileForm';
import { showToast } from '../../stores/toast';

export function EditProfile({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const editor = useProfileForm(useOwnProfile());

  useEffect(() => {
    if (!editor.saved) return;
    showToast('Profile saved');
    navigation.goBack();
  }, [editor.saved, navigation]);

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={editor.error} />
          <Button label="Save" loading={editor.saving} onPress={editor.save} />
        </>
      }
    >
      <ProfileFields editor={editor} />
      <DiscardGuard unsaved={editor.unsaved} />
    </Screen>
  );
}
