import type { ImportCounts, ImportRecord } from '@athlete/core/api/history';
import { describeDate, localDateOf } from '@athlete/core/calendar';
import { pluralize } from '@athlete/core/text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useImportUndo } from '@/hooks/history';
import { confirmDanger } from '@/stores/dialog';
import { showFailure, showToast } from '@/stores/toast';

/** "2 workouts and 1 run". */
export function describeCounts({ workouts, runs }: ImportCounts): string {
  return [workouts && pluralize(workouts, 'workout'), runs && pluralize(runs, 'run')]
    .filter(Boolean)
    .join(' and ');
}

export function PastImports({ imports }: { imports: ImportRecord[] }): ReactElement | null {
  const undo = useImportUndo();
  if (imports.length === 0) return null;

  async function askToUndo(record: ImportRecord): Promise<void> {
    const message = `It removes ${describeCounts(record)} from your log, with any changes made to them since. You can import the file again.`;
    if (!(await confirmDanger('Undo this import?', message, 'Undo import'))) return;
    await undo.mutateAsync(record.id);
    showToast({ message: 'Import undone' });
  }

  return (
    <Section title="Past imports">
      <Card flush>
        {imports.map((record) => (
          <ListRow
            key={record.id}
            title={record.fileName}
            detail={`${describeCounts(record)} · ${describeDate(localDateOf(Date.parse(record.createdAt)), 'dayMonth')}`}
            trailing={
              <Button
                label="Undo"
                aria-label={`Undo import of ${record.fileName}`}
                look="plain"
                size="compact"
                busy={undo.isPending && undo.variables === record.id}
                onPress={() => void askToUndo(record).catch(showFailure)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
