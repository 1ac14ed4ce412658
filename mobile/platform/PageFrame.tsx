import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageFrameProps } from './PageFrame.props';
import { serverUrl } from './serverUrl';

/** Spelled as the web view will report it: in lower case, and without a default port. */
const baseUrl = new URL(`${serverUrl}/`).href;

/** Shows a page with scripts off. Its links open outside the app. */
export function PageFrame({ html, title, onShownChange }: PageFrameProps): ReactElement {
  const [losses, setLosses] = useState(0);
  // The system may end a web view's process to free memory, which leaves the view blank for good.
  function replaceView(): void {
    onShownChange?.(false);
    setLosses((count) => count + 1);
  }
  return (
    <WebView
      key={losses}
      onLoad={() => onShownChange?.(true)}
      onError={() => onShownChange?.(false)}
      onContentProcessDidTerminate={replaceView}
      onRenderProcessGone={replaceView}
      aria-label={title}
      source={{ html, baseUrl }}
      javaScriptEnabled={false}
      // For other schemes the library first asks `canOpenURL`, which Android 11 denies for mailto:.
      originWhitelist={['*']}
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
