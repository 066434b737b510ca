import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../ports/html-view.ts';

export function NativeHtmlView({ html, label }: HtmlViewProps): ReactNode {
  // Inline HTML has no origin, so the library requires the wildcard for it.
  return <WebView aria-label={label} source={{ html }} originWhitelist={['*']} javaScriptEnabled={false} />;
}
