import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { serverUrl } from './serverUrl';

const baseUrl = `${serverUrl}/`;

/** Shows a page with scripts off. Its links open outside the app. */
export function PageFrame({ html, title }: { html: string; title: string }): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html, baseUrl }}
      javaScriptEnabled={false}
      nestedScrollEnabled
      // Sends Android's new-window links through the check below.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url }) => {
        if (url === baseUrl || url === 'about:blank') return true;
        Linking.openURL(url).catch(() => undefined);
        return false;
      }}
    />
  );
}
