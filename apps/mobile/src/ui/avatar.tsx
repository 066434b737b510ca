import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { CONTROL_RADIUS, useColors } from './theme.ts';

const AVATAR_SIZE = 44;

interface AvatarProps {
  name: string | null;
  /** People are round and companies are square. */
  shape: 'round' | 'square';
  imageUrl?: string | null;
}

function getInitials(name: string | null): string {
  const words = name?.match(/[\p{L}\p{N}]+/gu) ?? ['?'];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

export function Avatar({ name, shape, imageUrl }: AvatarProps): ReactNode {
  const colors = useColors();
  const borderRadius = shape === 'round' ? AVATAR_SIZE / 2 : CONTROL_RADIUS;
  return (
    <View aria-hidden style={[styles.avatar, { borderRadius, backgroundColor: colors.infoBackground }]}>
      <Text variant="bodyStrong" color="info" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {imageUrl && <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
