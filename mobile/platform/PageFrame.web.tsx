import type { ReactElement } from 'react';
import type { PageFrameProps } from './PageFrame.props';

export function PageFrame({ html, title, onShownChange }: PageFrameProps): ReactElement {
  return (
    <iframe
      // A frame whose `srcdoc` changes while it loads can stay blank, or keep the earlier page.
      key={html}
      title={title}
      srcDoc={html}
      // Scripts stay off. Sharing the origin lets the app see that the page holds its text.
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      onLoad={({ currentTarget }) =>
        onShownChange?.(Boolean(currentTarget.contentDocument?.body.textContent.trim()))
      }
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
