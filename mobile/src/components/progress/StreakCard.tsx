import { pluralize } from '@athlete/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, space, tones, TOUCH_TARGET } from '@/theme';

interface StreakCardProps {
  weeks: number;
  sessionsThisWeek: number;
}

export function StreakCard({ weeks, sessionsThisWeek }: StreakCardProps): ReactElement {
  const tone = weeks > 0 ? 'warning' : 'neutral';
  const nudge = weeks > 0 ? 'Train by Sunday to keep it going' : 'One session this week starts one';
  return (
    <Card accessible style={styles.card}>
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Icon name={sessionsThisWeek > 0 ? 'flame' : 'flame-outline'} size={26} ink={tone} />
      </View>
      <Fill>
        <Text variant="section">{weeks > 0 ? `${weeks}-week streak` : 'No streak'}</Text>
        <Text variant="small" ink="secondary">
          {sessionsThisWeek > 0 ? `${pluralize(sessionsThisWeek, 'session')} this week` : nudge}
        </Text>
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
