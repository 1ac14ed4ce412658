import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../api/connection';
import { reclaimSession } from '../api/socket';
import { usePalette } from '../hooks/usePalette';
import { Notice } from './ui';

/** Puts a strip above the screens while the server can't be reached. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const online = useConnection((connection) => connection.online);
  const replaced = useConnection((connection) => connection.replaced);
  const strip = { paddingTop: useSafeAreaInsets().top, backgroundColor: usePalette().accentTint };
  return (
    <>
      {(replaced || !online) && (
        <View style={strip}>
          {replaced ? (
            <Notice
              banner
              tone="accent"
              message="Voice Match is open in another tab."
              action={{ label: 'Use here', onPress: reclaimSession }}
            />
          ) : (
            <Notice
              banner
              tone="accent"
              icon="cloud-offline"
              message="You’re offline. Reconnecting…"
            />
          )}
        </View>
      )}
      {/* Measures the insets again, because the strip takes the top one. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}
