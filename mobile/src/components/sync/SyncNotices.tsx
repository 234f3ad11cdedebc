import { pluralize } from '@athlete/core/text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { confirmDanger } from '@/stores/dialog';
import { showFailure } from '@/stores/toast';
import { training, useTrainingStore } from '@/stores/training/store';
import type { SyncProblem } from '@/stores/training/view';
import { VersionSummary } from './VersionSummary';

const choose = (choice: (id: string) => Promise<void>, id: string) => (): void =>
  void choice(id).catch(showFailure);

function Conflict({ id, mine, theirs }: SyncProblem): ReactElement {
  return (
    <>
      <Notice
        tone="warning"
        title="Changed on two devices"
        message={`Choose which version of this ${mine.kind} to keep.`}
      />
      <VersionSummary label="On this device" version={mine} />
      <VersionSummary label="On your other device" version={theirs} />
      <Button
        look="tinted"
        label={mine.record ? 'Keep this device’s' : 'Delete it'}
        onPress={choose(training.keepMine, id)}
      />
      <Button
        look="tinted"
        label={theirs?.record ? 'Keep the other device’s' : 'Delete it'}
        onPress={choose(training.discardMine, id)}
      />
      {mine.record && theirs?.record && (
        <Button look="plain" label="Keep both" onPress={choose(training.keepBoth, id)} />
      )}
    </>
  );
}

function Rejection({ id, mine, theirs, reason }: SyncProblem & { reason: string }): ReactElement {
  const discard = async (): Promise<void> => {
    const outcome = theirs?.record
      ? 'goes back to its last synced version'
      : 'is only on this device and will be lost';
    if (await confirmDanger('Discard this change?', `The ${mine.kind} ${outcome}.`, 'Discard')) {
      await training.discardMine(id);
    }
  };
  return (
    <>
      <Notice
        tone="warning"
        title={`This ${mine.kind} could not sync`}
        message={`${reason} It is safe on this device: open it below and correct it.`}
      />
      <VersionSummary label="On this device" version={mine} />
      <Button look="tinted" label="Try again" onPress={choose(training.keepMine, id)} />
      <Button look="plain" tone="danger" label="Discard change" onPress={choose(discard, id)} />
    </>
  );
}

/** The entries that wait for the athlete's decision, one at a time. */
export function SyncNotices(): ReactElement | null {
  const [problem, ...others] = useTrainingStore((state) => state.problems);
  if (!problem) return null;
  const { obstacle } = problem;
  return (
    <Card>
      {obstacle.type === 'conflict' ? (
        <Conflict {...problem} />
      ) : (
        <Rejection {...problem} reason={obstacle.reason} />
      )}
      {others.length > 0 && (
        <Text variant="small" ink="secondary" centered>
          {pluralize(others.length, 'more entry', 'more entries')} to decide after this one
        </Text>
      )}
    </Card>
  );
}
