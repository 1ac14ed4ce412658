import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { OnStage } from '../../hooks/usePalette';

/** Gives everything inside it, `Screen` included, the colours of the purple stage. */
export function Stage({ children }: { children: ReactNode }): ReactElement {
  return (
    <OnStage value>
      <StatusBar style="light" />
      {children}
    </OnStage>
  );
}
