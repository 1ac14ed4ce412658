import type { ReactElement } from 'react';
import { formatDate } from '../../utils/calendar';
import { Button, Text } from '../ui';

interface Props {
  birthDate: string;
  onChange: () => void;
  onConfirm: () => void;
}

/** Asks about an unlikely date before it is sent. It gives no hint of the age that would pass. */
export function ConfirmBirthDate({ birthDate, onChange, onConfirm }: Props): ReactElement {
  return (
    <>
      <Text tone="quiet">
        You entered <Text strong>{formatDate(birthDate)}</Text> as your date of birth. It can’t be
        changed once you continue.
      </Text>
      <Button label="Change the date" onPress={onChange} />
      <Button variant="secondary" label="Yes, that’s right" onPress={onConfirm} />
    </>
  );
}
