import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radius, space, tones, type Tone } from '@/theme';

interface Opener {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  /** Put in the text box for the athlete to alter. Without it, the title is sent at once. */
  example?: string;
}

const OPENERS: readonly Opener[] = [
  { title: 'Plan my week', detail: 'Running, lifting or both, on your days', icon: 'calendar', tone: 'plan' },
  {
    title: 'Give me a workout for today',
    detail: 'One session, ready to start',
    icon: 'barbell',
    tone: 'workout',
  },
  {
    title: 'Train for a race',
    detail: 'From 5K to the marathon, with a taper',
    icon: 'flag',
    tone: 'run',
    example: 'I have a 10K in 10 weeks and can run 3 days a week',
  },
  {
    title: 'Adjust for sore legs',
    detail: 'Keep moving while they recover',
    icon: 'battery-half',
    tone: 'info',
  },
  {
    title: 'What should I do next?',
    detail: 'Based on the logs you share',
    icon: 'trending-up',
    tone: 'accent',
  },
];

interface OpeningPageProps {
  disabled: boolean;
  onAsk: (text: string) => void;
  onSuggest: (text: string) => void;
}

export function OpeningPage({ disabled, onAsk, onSuggest }: OpeningPageProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View style={styles.welcome}>
        <Text role="heading" aria-level={2} variant="title" centered>
          What are we training for?
        </Text>
        <Text variant="small" ink="secondary" centered>
          Tell me your goal, days and equipment in your own words, and I’ll remember them.
        </Text>
      </View>
      {OPENERS.map(({ title, detail, icon, tone, example }) => (
        <Card key={title} flush>
          <ListRow
            title={title}
            detail={detail}
            aria-label={title}
            disabled={disabled}
            onPress={() => (example ? onSuggest(example) : onAsk(title))}
            leading={
              <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
                <Icon name={icon} />
              </View>
            }
          />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, gap: space.sm },
  welcome: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
  disc: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
