import type { Race } from '@athlete/core/api/coachPlan';
import { shiftDate } from '@athlete/core/calendar';
import { RACE_DISTANCES } from '@athlete/core/coach/planWording';
import { readClock, readDecimal } from '@athlete/core/typedNumbers';
import { describeClock } from '@athlete/core/units';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock';
import { nameOption, type Editor, type Option } from './topics';

interface EditorProps<Kind extends Editor['kind'], Value> {
  editor: Editor & { kind: Kind };
  stored: Value | undefined;
  busy: boolean;
  onSave: (value: Value | undefined) => void;
}

/** One tap saves a single choice. Several wait for Save. */
export function OptionsEditor({
  editor,
  stored,
  busy,
  onSave,
}: EditorProps<'one' | 'many', Option | Option[]>): ReactElement {
  const [chosen, setChosen] = useState([stored ?? []].flat());
  const toggle = (option: Option): void =>
    setChosen(editor.options.filter((each) => chosen.includes(each) !== (each === option)));
  return (
    <>
      {editor.hint !== undefined && (
        <Text variant="small" ink="muted">
          {editor.hint}
        </Text>
      )}
      <Row wrap>
        {editor.options.map((option) => (
          <ChoiceChip
            key={option}
            label={nameOption(option)}
            tone="plan"
            selected={chosen.includes(option)}
            disabled={busy}
            onPress={() => (editor.kind === 'one' ? onSave(option) : toggle(option))}
          />
        ))}
      </Row>
      {editor.kind === 'many' && (
        <Button label="Save" tone="plan" busy={busy} onPress={() => onSave(chosen)} />
      )}
    </>
  );
}

export function NumberEditor({ editor, stored, busy, onSave }: EditorProps<'number', number>): ReactElement {
  const shown = stored === undefined ? '' : String(Number((stored / editor.scale).toFixed(2)));
  const [typed, setTyped] = useState(shown);
  const [problem, setProblem] = useState<string>();

  function save(): void {
    if (typed === shown) return onSave(stored);
    if (typed.trim() === '') return onSave(undefined);
    const reading = readDecimal(typed);
    setProblem(reading.problem);
    if (reading.value !== undefined) onSave(reading.value * editor.scale);
  }
  return (
    <>
      <Field
        label={`In ${editor.unit}`}
        hint={editor.hint}
        error={problem}
        inputMode="decimal"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label="Save" tone="plan" busy={busy} onPress={save} />
    </>
  );
}

type NamesEditorProps = EditorProps<'names', string[]> & { onType: () => void };

export function NamesEditor({ editor, stored, busy, onSave, onType }: NamesEditorProps): ReactElement {
  const [typed, setTyped] = useState(stored?.join(', ') ?? '');
  function save(): void {
    const names = typed
      .split(',')
      .map((name) => name.trim())
      .filter(Boolean);
    onSave(names.length > 0 ? names : undefined);
  }
  return (
    <>
      <Field
        label="Exercises"
        hint={editor.hint}
        autoCapitalize="none"
        onChange={onType}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label="Save" tone="plan" busy={busy} onPress={save} />
    </>
  );
}

const USUAL_BUILD_UP_DAYS = 70;

export function RaceEditor({
  stored,
  busy,
  onSave,
}: Omit<EditorProps<'race', Race>, 'editor'>): ReactElement {
  const today = useToday();
  const [distanceM, setDistanceM] = useState(stored?.distanceM ?? 10_000);
  const [date, setDate] = useState(stored?.date ?? shiftDate(today, USUAL_BUILD_UP_DAYS));
  const [goal, setGoal] = useState(stored?.goalSec ? describeClock(stored.goalSec) : '');
  const [goalProblem, setGoalProblem] = useState<string>();
  const dateProblem = date > today ? undefined : 'Choose a day after today.';

  function save(): void {
    const reading = goal.trim() === '' ? undefined : readClock(goal, 'minutes');
    setGoalProblem(reading?.problem);
    if (!reading?.problem && !dateProblem) onSave({ distanceM, date, goalSec: reading?.value });
  }
  return (
    <>
      <Row wrap>
        {RACE_DISTANCES.map((race) => (
          <ChoiceChip
            key={race.name}
            label={race.name}
            tone="plan"
            selected={race.distanceM === distanceM}
            onPress={() => setDistanceM(race.distanceM)}
          />
        ))}
      </Row>
      <DateField label="Race date" value={date} onChange={setDate} error={dateProblem} />
      <Field
        label="Goal time (optional)"
        hint="Such as 50:00 or 1:55:00."
        error={goalProblem}
        keyboardType="numbers-and-punctuation"
        value={goal}
        onChangeText={setGoal}
      />
      <Button label="Save" tone="plan" busy={busy} onPress={save} />
    </>
  );
}
