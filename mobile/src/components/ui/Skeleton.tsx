import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/theme';

/** A grey shape where content will be. */
export function Bone(
  shape: Pick<ViewStyle, 'width' | 'height' | 'borderRadius' | 'aspectRatio'>,
): ReactElement {
  return <View style={[styles.bone, shape]} />;
}

/** Stands in for content that is loading: three cards, or the Bones that it is given. */
export function Skeleton({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {children ?? [0, 1, 2].map((card) => <Bone key={card} height={72} borderRadius={radius.card} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: space.lg, gap: space.md },
  bone: { borderRadius: radius.button, backgroundColor: colors.surface },
});
