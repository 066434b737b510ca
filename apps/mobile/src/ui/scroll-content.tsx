import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import { SCREEN_PADDING } from './theme.ts';
import { usePullToRefresh } from './use-pull-to-refresh.ts';

export const SCROLL_CONTENT_STYLE = {
  flexGrow: 1,
  gap: 16,
  padding: SCREEN_PADDING,
  paddingTop: 8,
} satisfies ViewStyle;

export function ScrollContent({
  onRefresh,
  children,
}: {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      contentContainerStyle={SCROLL_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}
