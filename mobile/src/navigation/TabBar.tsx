import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnreadBadge } from '@/components/chat/UnreadBadge';
import { LiveRunBanner } from '@/components/runs/LiveRunBanner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LiveWorkoutBanner } from '@/components/workouts/LiveWorkoutBanner';
import { useIsAthlete } from '@/hooks/account';
import type { TabRoutes } from '@/routes';
import { promptSignUp } from '@/stores/gate';
import { colors, radius, space } from '@/theme';

const TAB_ICONS = { Feed: 'home', Train: 'barbell', Coach: 'sparkles', Messages: 'chatbubbles' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isAthlete = useIsAthlete();
  const current = state.routes[state.index];

  const open = (tab: keyof TabRoutes): void => {
    if (tab !== 'Feed' && !isAthlete) return promptSignUp({ action: 'open', tab });
    // A list scrolls to its top when its own tab is pressed again.
    const target = state.routes.find((route) => route.name === tab)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tab);
  };

  return (
    <>
      <LiveRunBanner />
      <LiveWorkoutBanner />
      <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {(Object.keys(TAB_ICONS) as (keyof TabRoutes)[]).map((tab) => {
          const active = tab === current?.name;
          const ink = active ? 'text' : 'muted';
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={active}
              onPress={() => open(tab)}
              style={styles.tab}
            >
              <Icon name={active ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`} size={24} ink={ink} />
              <Text variant="caption" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {tab}
              </Text>
              <View style={[styles.dot, active && styles.activeDot]} />
              {tab === 'Messages' && isAthlete && <UnreadBadge />}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  dot: { width: 4, height: 4, borderRadius: radius.round },
  activeDot: { backgroundColor: colors.text },
});
