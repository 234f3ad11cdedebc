import { standingNow } from '@athlete/core/track/race';
import type { Mark } from '@athlete/core/track/timeline';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Rival } from '@/stores/liveRun/journal';
import { tones } from '@/theme';
import { describeMargin } from './runWording';

interface RaceCardProps {
  rival: Rival;
  track: readonly Mark[];
  movingSec: number;
  /** The athlete has finished, perhaps short of the rival's distance. */
  hasStopped?: boolean;
}

export function RaceCard({ rival, track, movingSec, hasStopped }: RaceCardProps): ReactElement {
  const standing = standingNow(rival.timeline, track, movingSec);
  const tone = standing.secondsAhead > -0.5 ? 'success' : 'warning';
  const unfinished = hasStopped ? 'When you stopped' : 'Racing';
  return (
    <Card accessible style={{ gap: 0, backgroundColor: tones[tone].tint }}>
      <Text variant="display" ink={tone} centered>
        {describeMargin(standing)}
      </Text>
      <Text variant="small" ink="secondary" centered>
        {standing.isOver ? 'Final result' : unfinished}: {rival.label}
      </Text>
    </Card>
  );
}
