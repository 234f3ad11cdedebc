import { MAX_VIDEO_SEC } from '@athlete/core/api/limits';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { PickedMedia } from '@/device/mediaPicker';
import { useMediaPick, usePreviewUri } from '@/hooks/pickedMedia';
import { colors, radius, space } from '@/theme';

interface DraftMediaProps {
  media: PickedMedia | null;
  locked: boolean;
  onChange: (media: PickedMedia | null) => void;
}

/** The draft's photo or video, or the ways to choose one. */
export function DraftMedia({ media, locked, onChange }: DraftMediaProps): ReactElement {
  const { mutate: pick, isPending, variables: source, error } = useMediaPick(onChange);
  const preview = usePreviewUri(media);
  useEffect(() => pick('interrupted'), [pick]);

  if (media) {
    return (
      <View style={[styles.frame, { aspectRatio: Math.max(media.aspectRatio, 1) }]}>
        <Image
          source={preview}
          contentFit="contain"
          accessibilityLabel={media.poster ? 'Your video' : 'Your photo'}
          style={styles.preview}
        />
        <IconButton
          icon="close"
          label="Remove media"
          fill="neutral"
          disabled={locked}
          style={styles.remove}
          onPress={() => onChange(null)}
        />
        {media.poster && (
          <View style={styles.kind}>
            <Chip label="Video" icon="play" tone="neutral" />
          </View>
        )}
      </View>
    );
  }
  const choice = (
    from: typeof source & string,
  ): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: isPending && source === from,
    disabled: isPending,
    onPress: () => pick(from),
  });
  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Card flush>
        <EmptyNotice
          icon="images-outline"
          title="Add a photo or video"
          message={`A video can be up to ${MAX_VIDEO_SEC} seconds long.`}
        >
          <Button label="Choose from library" icon="image-outline" {...choice('library')} />
          <Button label="Take a photo" icon="camera-outline" tone="neutral" {...choice('photoCamera')} />
          <Button label="Record a video" icon="videocam-outline" tone="neutral" {...choice('videoCamera')} />
        </EmptyNotice>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  preview: { flex: 1 },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
  kind: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
