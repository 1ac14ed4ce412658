import type { ReactElement, ReactNode } from 'react';
import { Button, ErrorNotice, Screen, Text } from './ui';

interface Props {
  intro: string;
  /** Stands above the intro. */
  notice?: ReactNode;
  action: string;
  error: { message?: string } | undefined;
  busy: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A few fields under a line of explanation, with their one button pinned below. */
export function FormScreen({
  intro,
  notice,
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
      {notice}
      <Text tone="quiet">{intro}</Text>
      {children}
    </Screen>
  );
}
