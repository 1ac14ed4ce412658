import { setStringAsync } from 'expo-clipboard';
import type { ReactElement, ReactNode } from 'react';
import { useMe } from '../../api/me';
import { showToast } from '../../stores/toast';
import { LabelledValue } from '../LabelledValue';
import { Button, Card, Checkbox, Screen, Text } from '../ui';

async function copy(code: string): Promise<void> {
  const copied = await setStringAsync(code).catch(() => false);
  showToast(copied ? 'Copied.' : 'That couldn’t be copied. Please write it down.');
}

interface Props {
  code: string;
  heading?: ReactNode;
  saved: boolean;
  setSaved: (saved: boolean) => void;
  onDone: () => void;
}

/** Shows a code for the only time. Done waits for a tick, so that no stray tap closes it unread. */
export function NewRecoveryCode({ code, heading, saved, setSaved, onDone }: Props): ReactElement {
  const { username } = useMe().user;
  return (
    <Screen footer={<Button label="Done" disabled={!saved} onPress={onDone} />}>
      {heading}
      <Text tone="quiet">Keep this somewhere safe. It works once, and we can’t show it again.</Text>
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
      <Checkbox label="I’ve saved this code" checked={saved} onChange={setSaved} />
    </Screen>
  );
}
