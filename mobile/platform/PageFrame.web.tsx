import type { ReactElement } from 'react';

export function PageFrame({ html, title }: { html: string; title: string }): ReactElement {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
