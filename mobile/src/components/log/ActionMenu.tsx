import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Animated, BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStartWorkout } from '@/hooks/startWorkout';
import { colors, radius, space, tones, type Tone } from '@/theme';

const BUTTON_SIZE = 56;
const CHOICE_SIZE = 48;
/** What a list leaves free at its end, so that its last row can be scrolled clear of the button. */
export const ACTION_MENU_ROOM = BUTTON_SIZE + 2 * space.lg;

/** The round button over Log. It turns, dims the page and raises the ways to add a session. */
export function ActionMenu(): ReactElement {
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const [open, setOpen] = useState(false);
  const [openness] = useState(() => new Animated.Value(0));

  useFocusEffect(useCallback(() => () => setOpen(false), []));
  useEffect(() => {
    Animated.timing(openness, {
      toValue: open ? 1 : 0,
      duration: 150,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    if (!open || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setOpen(false);
      return true;
    });
    return () => back.remove();
  }, [open, openness]);

  const choices: { label: string; icon: IconName; tone: Tone; act: () => unknown }[] = [
    {
      label: 'Enter a run by hand',
      icon: 'create-outline',
      tone: 'neutral',
      act: () => navigation.navigate('RunEditor'),
    },
    {
      label: 'Log past workout',
      icon: 'calendar-outline',
      tone: 'neutral',
      act: () => navigation.navigate('WorkoutEditor'),
    },
    { label: 'Start run', icon: 'walk', tone: 'run', act: () => navigation.navigate('RunRecorder') },
    { label: 'New workout', icon: 'barbell', tone: 'workout', act: () => startWorkout() },
  ];
  const rise = openness.interpolate({ inputRange: [0, 1], outputRange: [space.xl, 0] });
  const turn = openness.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '45deg'] });

  return (
    <View accessibilityViewIsModal={open} style={styles.layer}>
      {open && <Scrim onPress={() => setOpen(false)} />}
      <Touchable
        aria-label="Add a session"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.disc, styles.button]}
      >
        <Animated.View style={{ transform: [{ rotate: turn }] }}>
          <Icon name="add" size={30} />
        </Animated.View>
      </Touchable>
      {open && (
        <Animated.View style={[styles.choices, { opacity: openness, transform: [{ translateY: rise }] }]}>
          {choices.map(({ label, icon, tone, act }) => (
            <Touchable
              key={label}
              style={styles.choice}
              onPress={() => {
                setOpen(false);
                act();
              }}
            >
              <Text variant="strong" style={styles.label}>
                {label}
              </Text>
              <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
                <Icon name={icon} />
              </View>
            </Touchable>
          ))}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  disc: {
    width: CHOICE_SIZE,
    height: CHOICE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    margin: space.lg,
    backgroundColor: tones.accent.fill,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
  choices: {
    alignItems: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.lg + (BUTTON_SIZE - CHOICE_SIZE) / 2,
  },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
