import { TEXT_LIMITS } from '@athlete/core/api/limits';
import type { RunEntry } from '@athlete/core/api/training';
import { typedFrom, typedRunSchema } from '@athlete/core/typedRun';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { explainFailure } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { newId } from '@/device/ids';
import { useAccount, useUnits } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import { askIfShort } from '@/hooks/runSummary';
import { confirmReplacing } from '@/hooks/savingQuestions';
import { confirmDanger } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { training } from '@/stores/training/store';
import { keepUnsavedRun, useTypedStore } from '@/stores/typed';

/** Each place's value is the title that a run there gets by default. */
const PLACES = [
  { value: '', label: 'Outdoors' },
  { value: 'Treadmill run', label: 'Treadmill' },
];

/** Takes a new run's distance and time, or edits `run`. The times of a run with a route change only by trimming. */
export function RunForm({ run, onDone }: { run?: RunEntry; onDone: () => void }): ReactElement {
  const navigation = useNavigation();
  const { units } = useUnits();
  const today = useToday();
  const keptKey = `${useAccount()?.id}/${run?.id ?? 'new'}/${units}`;
  const [kept] = useState(() => useTypedStore.getState().runs[keptKey]);
  const [id] = useState(() => run?.id ?? kept?.id ?? newId());
  const [usualTitle, setUsualTitle] = useState(kept?.usualTitle ?? '');
  const [isDone, setIsDone] = useState(false);
  const stored = run && typedFrom(run, units);
  const [opened] = useState(kept?.opened ?? stored);
  const { control, getValues, reset, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(typedRunSchema(units, Date.now, run)),
    defaultValues: opened ?? { date: today, title: '', notes: '', distance: '', time: '' },
  });

  const isUnsaved = formState.isDirty && !isDone;
  const typed = useWatch({ control });
  useEffect(() => {
    if (kept) reset(kept.values, { keepDefaultValues: true });
  }, [kept, reset]);
  // A reload runs no clean-up, so only then does it stay.
  useEffect(() => {
    if (!isUnsaved) return;
    keepUnsavedRun(keptKey, { id, opened, usualTitle, values: getValues() });
    return () => keepUnsavedRun(keptKey, undefined);
  }, [typed, isUnsaved, keptKey, id, opened, usualTitle, getValues]);

  usePreventRemove(isUnsaved, ({ data }) => {
    void confirmDanger('Leave without saving?', 'What you typed will be lost.', 'Leave').then(
      (isSure) => isSure && navigation.dispatch(data.action),
    );
  });
  // After the render that lifts the guard above.
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  const save = handleSubmit(async (content) => {
    if (!shallow(opened, stored) && !(await confirmReplacing('run'))) return;
    const answer = run ? 'keep' : await askIfShort(content);
    try {
      if (answer === 'keep') {
        await training.saveRun(id, { ...content, title: content.title ?? (usualTitle || undefined) });
        showToast({ message: 'Run saved' });
      }
      setIsDone(answer !== null);
    } catch (failure) {
      setError('root', { message: explainFailure(failure) });
    }
  });

  const failure = formState.errors.root?.message;
  const footer = (
    <>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <Button label="Save run" tone="run" busy={formState.isSubmitting} onPress={() => void save()} />
    </>
  );

  return (
    <Screen title={run ? 'Edit run' : 'Enter a run'} footer={footer}>
      {!run && (
        <Segments label="Where" tone="run" options={PLACES} value={usualTitle} onChange={setUsualTitle} />
      )}
      <FormField control={control} name="distance" label={`Distance (${units})`} inputMode="decimal" />
      {!run?.hasRoute && (
        <>
          <FormField
            control={control}
            name="time"
            label="Time"
            hint="25:00 is minutes and seconds; 1:05:00 has hours."
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
          <Controller
            control={control}
            name="date"
            render={({ field, fieldState }) => (
              <DateField
                label="Date"
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </>
      )}
      <FormField
        control={control}
        name="title"
        label="Title"
        placeholder={usualTitle || 'Run'}
        limit={TEXT_LIMITS.title}
      />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="How did it feel?"
        multiline
        limit={TEXT_LIMITS.notes}
      />
    </Screen>
  );
}
