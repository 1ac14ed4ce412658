import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { InCallTheme } from '../../hooks/usePalette';

/** Gives everything inside it, `Screen` included, the colours of the purple call screens. */
export function CallTheme({ children }: { children: ReactNode }): ReactElement {
  return (
    <InCallTheme value>
      <StatusBar style="light" />
      {children}
    </InCallTheme>
  );
}
