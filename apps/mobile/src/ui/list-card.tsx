import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card.tsx';
import { useColors } from './theme.ts';

/** A card whose children are separated by lines. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Card>
      <View style={{ marginVertical: -12 }}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={{ paddingVertical: 8, borderTopWidth: index > 0 ? 1 : 0, borderColor: colors.border }}>
            {child}
          </View>
        ))}
      </View>
    </Card>
  );
}
