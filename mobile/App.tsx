import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { restoreSession } from './api/session';
import { Gate } from './app/Gate';
import { ErrorBoundary, TapShield, ToastHost } from './components/ui';
import { columnWidth } from './constants';
import { usePalette } from './hooks/usePalette';
import { KeyboardProvider } from './platform/KeyboardAvoider';

export function App(): ReactElement {
  const palette = usePalette();
  useEffect(() => void restoreSession(), []);

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: palette.card }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <View role="main" style={[styles.column, { backgroundColor: palette.screen }]}>
              <ErrorBoundary>
                <Gate />
              </ErrorBoundary>
              <ToastHost />
              <TapShield />
            </View>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: columnWidth,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
