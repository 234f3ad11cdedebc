import type { Media } from '@athlete/core/api/media';
import { describeClock } from '@athlete/core/units';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { absoluteUrl } from '@/api/client';
import { Icon } from '@/components/ui/Icon';
import { loadOnUse } from '@/components/ui/loadOnUse';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/theme';
import { MediaPicture } from './MediaPicture';

const LoopingVideo = loadOnUse(async () => (await import('@/device/LoopingVideo')).LoopingVideo);

/** In the feed, taller and wider media are cropped, so that one post never fills several screens. */
const FEED_ASPECT = { min: 4 / 5, max: 16 / 9 };
const PAGE_ASPECT = { min: 9 / 16, max: 3 };

interface MediaFrameProps {
  media: Media;
  /** Whether the list has it in view. A video plays only then. */
  inView: boolean;
  /** Given in the feed, where a photo leads to its post. */
  onOpen?: () => void;
}

/** Holds the media's place at its own shape, so nothing moves when it loads. */
export function MediaFrame({ media, inView, onOpen }: MediaFrameProps): ReactElement {
  const { min, max } = onOpen ? FEED_ASPECT : PAGE_ASPECT;
  const shape = { aspectRatio: Math.min(Math.max(media.width / media.height, min), max) };
  if (media.mediaType === 'video') {
    return (
      <View style={shape}>
        <TapForSound key={media.mediaUrl} media={media} inView={inView} />
      </View>
    );
  }
  const picture = <MediaPicture url={media.mediaUrl} blurhash={media.blurhash} />;
  return onOpen ? (
    <Pressable role="link" aria-label="Open post" style={shape} onPress={onOpen}>
      {picture}
    </Pressable>
  ) : (
    <View style={shape}>{picture}</View>
  );
}

function TapForSound({ media, inView }: MediaFrameProps): ReactElement {
  const [muted, setMuted] = useState(true);
  const playing = useIsFocused() && inView;
  // A video that comes back into view starts silent again.
  if (!playing && !muted) setMuted(true);

  return (
    <Pressable
      role="button"
      aria-label={muted ? 'Turn sound on' : 'Turn sound off'}
      style={styles.fill}
      onPress={() => setMuted(!muted)}
    >
      <MediaPicture url={media.thumbUrl} blurhash={media.blurhash} />
      {playing && <LoopingVideo uri={absoluteUrl(media.mediaUrl)} muted={muted} />}
      <Row gap="xs" style={styles.badge}>
        <Icon name={muted ? 'volume-mute' : 'volume-high'} size={16} />
        <Text variant="caption">{describeClock(media.durationSec ?? 0)}</Text>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  badge: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
