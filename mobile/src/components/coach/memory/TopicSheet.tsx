import { coachMemorySchema, type CoachMemory } from '@athlete/core/api/coachPlan';
import { useState, type ReactElement } from 'react';
import { explainFailure } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMemoryReplacement } from '@/hooks/coach';
import { NamesEditor, NumberEditor, OptionsEditor, RaceEditor } from './editors';
import type { Option, Topic } from './topics';

interface TopicSheetProps {
  topic: Topic;
  memory: CoachMemory;
  onSaved: () => void;
  onClose: () => void;
}

/** Changes or forgets one thing that the coach remembers. */
export function TopicSheet({
  topic: { key, label, value, editor },
  memory,
  onSaved,
  onClose,
}: TopicSheetProps): ReactElement {
  const replacement = useMemoryReplacement();
  const [hasTyped, setHasTyped] = useState(false);
  const [problem, setProblem] = useState<string>();

  function onSave(next: unknown): void {
    const checked = coachMemorySchema.safeParse(
      { ...memory, [key]: next },
      { error: () => 'The coach can’t plan with that value. Check it and try again.' },
    );
    setProblem(checked.error?.issues[0]?.message);
    if (checked.success)
      replacement.mutate(checked.data, {
        onSuccess: onSaved,
        onError: (error) => setProblem(explainFailure(error)),
      });
  }

  const shared = { busy: replacement.isPending, onSave };
  const stored = memory[key];
  return (
    <Sheet title={label} holdsTyping={hasTyped} onClose={onClose}>
      {!editor && <Text ink="secondary">{`${value}\n\nTo change this, tell the coach.`}</Text>}
      {(editor?.kind === 'one' || editor?.kind === 'many') && (
        <OptionsEditor {...shared} editor={editor} stored={stored as Option | Option[] | undefined} />
      )}
      {editor?.kind === 'number' && (
        <NumberEditor {...shared} editor={editor} stored={stored as number | undefined} />
      )}
      {editor?.kind === 'names' && (
        <NamesEditor
          {...shared}
          onType={() => setHasTyped(true)}
          editor={editor}
          stored={stored as string[] | undefined}
        />
      )}
      {editor?.kind === 'race' && <RaceEditor {...shared} stored={memory.race} />}
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      {value !== undefined && (
        <Button
          label="Forget this"
          tone="danger"
          look="plain"
          disabled={shared.busy}
          onPress={() => onSave(undefined)}
        />
      )}
    </Sheet>
  );
}
