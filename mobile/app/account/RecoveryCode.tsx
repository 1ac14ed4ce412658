import { zodResolver } from '@hookform/resolvers/zod';
import { passwordOnlySchema } from '@voicematch/protocol';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useNewRecoveryCode } from '../../api/account';
import { useMe } from '../../api/me';
import { FormScreen } from '../../components/FormScreen';
import { LabelledValue } from '../../components/LabelledValue';
import { Button, Card, PasswordField, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useSubmit } from '../../hooks/useSubmit';
import { showToast } from '../../stores/toast';

async function copy(code: string): Promise<void> {
  const copied = await setStringAsync(code).catch(() => false);
  showToast(copied ? 'Copied.' : 'That couldn’t be copied. Please write it down.');
}

export function RecoveryCode({ navigation }: ScreenProps<'RecoveryCode'>): ReactElement {
  const { username } = useMe().user;
  const made = useNewRecoveryCode();
  const form = useForm({
    resolver: zodResolver(passwordOnlySchema),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(form, made);

  if (made.data) {
    const { code } = made.data;
    return (
      <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Text tone="quiet">
          Keep this somewhere safe. It works once, and we can’t show it again.
        </Text>
        <Card>
          <LabelledValue name="Username" value={username} />
          <LabelledValue name="Your code" value={code} />
        </Card>
        <Button
          variant="secondary"
          icon="copy-outline"
          label="Copy code"
          onPress={() => copy(code)}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      intro="We have no e-mail address for you, so a code is your only way back in if you forget your password. A new code replaces the last one."
      action="Make a code"
      {...submission}
    >
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
