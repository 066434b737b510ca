import type { HtmlViewProps } from '@fach/mobile/src/ports/html-view.ts';
import type { ReactNode } from 'react';

export function BrowserHtmlView({ html, label }: HtmlViewProps): ReactNode {
  return <iframe title={label} srcDoc={html} sandbox="allow-same-origin" style={{ flex: 1, border: 0 }} />;
}
