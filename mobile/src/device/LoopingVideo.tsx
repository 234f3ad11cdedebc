import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';

/** Plays for as long as it is rendered. */
export function LoopingVideo({ uri, muted }: { uri: string; muted: boolean }): ReactElement {
  const player = useVideoPlayer(uri, (fresh) => {
    fresh.loop = true;
    fresh.muted = true;
    // By default iOS stops the athlete's music even for a muted video.
    fresh.audioMixingMode = 'auto';
    fresh.keepScreenOnWhilePlaying = false;
  });
  // In a browser the player has no element to play in until the view has mounted.
  useEffect(() => {
    player.play();
    // A phone pauses it when the app leaves the front, and does not start it again.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && player.play());
    return () => foreground.remove();
  }, [player]);
  useEffect(() => void Object.assign(player, { muted }), [player, muted]);
  return (
    <VideoView player={player} nativeControls={false} playsInline contentFit="cover" style={styles.video} />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
