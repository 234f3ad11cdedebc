import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { measuredShare } from '@athlete/core/track/measureRun';
import type { DistanceUnit } from '@athlete/core/units';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { explainFailure } from '@/api/client';
import { BrokenRecords } from '@/components/progress/BrokenRecords';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account';
import { useRunSummary } from '@/hooks/runSummary';
import type { LiveRun, SummaryDraft } from '@/stores/liveRun/journal';
import { liveRun, useLiveRunStore } from '@/stores/liveRun/store';
import { FinishedMap } from './FinishedMap';
import { RaceCard } from './RaceCard';
import { WriteWarning } from './RecordingWarnings';
import { RouteAnalysis } from './RouteAnalysis';
import { RunHeadline } from './RunFigures';

/** With less of the time measured than this, the distance is in doubt. */
const TRUSTED_SHARE = 0.75;

interface RunSummaryProps {
  run: LiveRun;
  unit: DistanceUnit;
  onClosed: () => void;
}

/** A run that has finished or was cut off, to be saved, resumed or discarded. */
export function RunSummary({ run, unit, onClosed }: RunSummaryProps): ReactElement {
  const isSignedIn = useAccount() !== null;
  const reading = useLiveRunStore((state) => state.reading);
  const track = useMemo(() => [...reading.track], [reading]);
  const { entry, problems, close } = useRunSummary(run, unit, onClosed);
  const { draft, rival, clock } = run;
  const isInDoubt = measuredShare(track, entry.movingSec) < TRUSTED_SHARE || draft.distance !== '';
  const bind = (
    name: keyof SummaryDraft,
  ): { value: string; error?: string; onChangeText: (text: string) => void } => ({
    value: draft[name],
    error: problems[name],
    onChangeText: (text) => void liveRun.setDraft({ ...draft, [name]: text }),
  });

  const footer = (
    <>
      {close.error && (
        <Notice tone="danger" title="The run is still here" message={explainFailure(close.error)} />
      )}
      <Row>
        <Button
          label="Resume"
          tone="run"
          look="tinted"
          style={styles.half}
          disabled={close.isPending}
          onPress={() => void liveRun.resume()}
        />
        <Button
          label={isSignedIn ? 'Save run' : 'Sign in to save'}
          tone="run"
          style={styles.half}
          busy={close.isPending}
          onPress={() => close.mutate('save')}
        />
      </Row>
    </>
  );

  return (
    <Screen title="Run summary" banner={<WriteWarning />} footer={footer}>
      {clock.state === 'interrupted' && (
        <Notice
          title="Your run was interrupted"
          message="The app closed, and kept what it had recorded. Resume the run, with the time since as a pause, or save it."
        />
      )}
      <RunHeadline run={{ ...entry, title: draft.title.trim() || undefined }} unit={unit} />
      {isInDoubt && (
        <>
          <Notice
            tone="warning"
            title="GPS missed much of this run"
            message="If you know how far you ran, type it. Your time is kept."
          />
          <Field label={`Distance (${unit})`} inputMode="decimal" {...bind('distance')} />
        </>
      )}
      {rival && <RaceCard hasStopped rival={rival} track={track} movingSec={entry.movingSec} />}
      <BrokenRecords run={entry} />
      {/* Whoever holds a signed-out phone may not be the runner. */}
      {isSignedIn && <FinishedMap track={track} />}
      <Field label="Title" placeholder="Run" limit={TEXT_LIMITS.title} {...bind('title')} />
      <Field
        label="Notes"
        placeholder="How did it feel?"
        multiline
        limit={TEXT_LIMITS.notes}
        {...bind('notes')}
      />
      <RouteAnalysis run={entry} track={track} unit={unit} />
      {isSignedIn && (
        <Button
          label="Discard"
          icon="trash-outline"
          tone="danger"
          look="plain"
          disabled={close.isPending}
          onPress={() => close.mutate('discard')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
