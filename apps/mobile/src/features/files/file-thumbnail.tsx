import { Image, type ImageSource } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { useColors } from '../../ui/theme.ts';

interface FileThumbnailProps {
  /** Covers the icon once it has loaded. */
  image?: ImageSource;
  isLoading?: boolean;
}

export function FileThumbnail({ image, isLoading }: FileThumbnailProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.infoBackground }]}>
      {isLoading ? <ActivityIndicator color={colors.info} /> : <Icon source={FileText} color="info" />}
      {/* The default cache policy would keep a private image on the disk after sign-out. */}
      {image && !isLoading && <Image source={image} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 44,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
