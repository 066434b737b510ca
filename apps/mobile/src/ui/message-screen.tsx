import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from './empty-state.tsx';
import { SCREEN_PADDING, useColors } from './theme.ts';

/** A centred message that fills the screen. It needs no navigator. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: SCREEN_PADDING,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}
