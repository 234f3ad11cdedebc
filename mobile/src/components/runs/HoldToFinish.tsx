import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ask } from '@/stores/dialog';
import { radius, space, tones } from '@/theme';

const HOLD_MS = 1_000;

/** Finishes only after a steady hold. A screen reader or keyboard, which may not hold, is asked instead. */
export function HoldToFinish({ onFinish }: { onFinish: () => void }): ReactElement {
  const [fill] = useState(() => new Animated.Value(0));
  const [isHeld, setIsHeld] = useState(false);
  const wasTouched = useRef(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setTimeout(onFinish, HOLD_MS);
    Animated.timing(fill, {
      toValue: 1,
      duration: HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => {
      clearTimeout(timer);
      fill.setValue(0);
    };
  }, [isHeld, fill, onFinish]);

  async function askToFinish(): Promise<void> {
    if (await ask({ title: 'Finish this run?', choices: [{ answer: 'finish', label: 'Finish' }] }))
      onFinish();
  }

  return (
    <Touchable
      style={styles.button}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => void askToFinish()}
      onPointerDown={() => (wasTouched.current = true)}
      onTouchStart={() => (wasTouched.current = true)}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      onPress={() => {
        if (!wasTouched.current) void askToFinish();
        wasTouched.current = false;
      }}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX: fill }] }]} />
      <Text variant="section" centered selectable={false}>
        Hold to finish
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 64,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: tones.neutral.fill,
  },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left', backgroundColor: tones.danger.fill },
});
