import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '@/api/client';
import { colors } from '@/theme';

/** Fills its parent, with a blurred preview until the picture arrives. */
export const MediaPicture = memo(function MediaPicture({
  url,
  blurhash,
}: {
  url: string;
  blurhash: string;
}): ReactElement {
  return (
    <Image
      source={absoluteUrl(url)}
      recyclingKey={url}
      placeholder={{ blurhash }}
      placeholderContentFit="cover"
      accessibilityLabel=""
      style={styles.picture}
    />
  );
});

const styles = StyleSheet.create({
  picture: { width: '100%', height: '100%', backgroundColor: colors.surface },
});
