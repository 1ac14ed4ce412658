import type { ReactElement, ReactNode } from 'react';
import { Button, ErrorNotice, Screen, Text } from './ui';

interface Props {
  intro: string;
  action: string;
  error: { message?: string } | undefined;
  busy: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A few fields under a line of explanation, with their one button pinned below. */
export function FormScreen({
  intro,
  action,
  error,
  busy,
  onSubmit,
  children,
}: Props): ReactElement {
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={action} loading={busy} onPress={onSubmit} />
        </>
      }
    >
      <Text tone="quiet">{intro}</Text>
      {children}
    </Screen>
  );
}
