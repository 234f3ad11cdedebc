import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, tones, type Tone } from '@/theme';

export function OwnBubble({ text, footnote }: { text: string; footnote?: string }): ReactElement {
  return (
    <View style={styles.own}>
      <View style={[styles.bubble, styles.ownBubble]}>
        <Text selectable>{text}</Text>
      </View>
      {footnote !== undefined && (
        <Text variant="caption" ink="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface CoachBubbleProps {
  /** Who wrote it, or what kind of standing message it is. */
  heading: string;
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

export function CoachBubble({ heading, icon, tone, children }: CoachBubbleProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.bubble, styles.coachBubble, tone !== 'plan' && { borderColor: tones[tone].ink }]}
    >
      <Row gap="xs">
        <Icon name={icon} size={14} ink={tone} />
        <Text variant="caption" ink={tone}>
          {heading}
        </Text>
      </Row>
      <Text selectable>{children}</Text>
    </View>
  );
}

export function UrgentBubble({ text }: { text: string }): ReactElement {
  return (
    <CoachBubble heading="Get help now" icon="alert-circle" tone="danger">
      {text}
    </CoachBubble>
  );
}

export function TypingBubble(): ReactElement {
  const [beat] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(beat, { toValue: 4, duration: 1_200, useNativeDriver: Platform.OS !== 'web' }),
    );
    loop.start();
    return () => loop.stop();
  }, [beat]);

  return (
    <Row
      accessible
      role="progressbar"
      aria-label="The coach is typing"
      gap="xs"
      style={[styles.bubble, styles.coachBubble, styles.typing]}
    >
      {[1, 2, 3].map((dot) => {
        const opacity = beat.interpolate({
          inputRange: [dot - 1, dot, dot + 1],
          outputRange: [0.3, 1, 0.3],
          extrapolate: 'clamp',
        });
        return <Animated.View key={dot} style={[styles.dot, { opacity }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  own: { alignItems: 'flex-end', gap: space.xs, paddingLeft: space.xxl },
  ownBubble: {
    paddingVertical: space.sm,
    borderBottomRightRadius: space.xs,
    backgroundColor: tones.accent.fill,
  },
  coachBubble: {
    borderWidth: 1,
    borderColor: colors.surface,
    borderTopLeftRadius: space.xs,
    backgroundColor: colors.surface,
  },
  typing: { alignSelf: 'flex-start', paddingVertical: space.lg },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: tones.plan.ink },
});
