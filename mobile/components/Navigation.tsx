import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { space } from '../constants';
import type { StackRoutes } from '../constants/routes';
import { usePalette, useScheme } from '../hooks/usePalette';
import { useTabAlert } from '../hooks/useTabAlert';
import { linking } from '../platform/linking';
import { IconButton } from './ui';

// The same family as every other text; the navigators' default differs on the web.
const font = (fontWeight: '400' | '600') => ({ fontFamily: 'System', fontWeight });
const fonts = { regular: font('400'), medium: font('600'), bold: font('600'), heavy: font('600') };

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Phones draw their own back button. */
export function stackOptions({
  navigation,
}: {
  navigation: { goBack: () => void };
}): NativeStackNavigationOptions {
  return {
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerBackButtonDisplayMode: 'minimal',
    headerLeft:
      Platform.OS === 'web'
        ? ({ canGoBack }) =>
            canGoBack && (
              <IconButton
                icon="chevron-back"
                label="Back"
                onPress={navigation.goBack}
                style={{ marginLeft: space.xs }}
              />
            )
        : undefined,
  };
}

/** Each group of screens has its own, so that no history leads from one group into another. */
export function Navigation({ children }: { children: ReactNode }): ReactElement {
  const { primary, screen, text, hairline, danger } = usePalette();
  const dark = useScheme() === 'dark';
  const tabAlert = useTabAlert();
  // A new theme would redraw every screen each time the tab's title changes.
  const theme = useMemo(
    () => ({
      dark,
      fonts,
      colors: {
        primary,
        background: screen,
        card: screen,
        text,
        border: hairline,
        notification: danger,
      },
    }),
    [dark, primary, screen, text, hairline, danger],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) =>
          [tabAlert ?? options?.title, 'Voice Match'].filter(Boolean).join(' · '),
      }}
    >
      {children}
    </NavigationContainer>
  );
}
