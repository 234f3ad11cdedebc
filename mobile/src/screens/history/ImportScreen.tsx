import type { MassUnit } from '@athlete/core/units';
import { useState, type ReactElement } from 'react';
import { ImportSources } from '@/components/history/ImportSources';
import { ImportSummary } from '@/components/history/ImportSummary';
import { describeCounts, PastImports } from '@/components/history/PastImports';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice, OfflineBanner } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { pickDocument } from '@/device/documents';
import { useUnits } from '@/hooks/account';
import { useImport, useImports } from '@/hooks/history';
import { useIsOnline } from '@/hooks/online';
import type { ScreenProps } from '@/routes';
import { showFailure, showToast } from '@/stores/toast';

const WEIGHT_UNITS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const isOnline = useIsOnline();
  const preview = useImport();
  const adding = useImport();
  const sending = [preview, adding].find((step) => step.isPending);
  const imports = useImports(sending !== undefined);
  const running = imports.data?.find(({ status }) => status === 'running');
  const [weightUnit, setWeightUnit] = useState<MassUnit>(useUnits().weightUnit);

  const isBusy = sending !== undefined || running !== undefined;
  const failure = adding.error ?? preview.error;
  const toAdd = preview.data ? describeCounts(preview.data) : '';

  async function chooseFile(): Promise<void> {
    const document = await pickDocument();
    if (!document) return;
    adding.reset();
    preview.mutate({ document, dryRun: true });
  }

  async function addToLog(): Promise<void> {
    if (!preview.data) return;
    const report = await adding.mutateAsync({
      document: preview.variables.document,
      dryRun: false,
      weightUnit,
    });
    showToast({
      message: `Added ${describeCounts(report) || 'nothing new'} to your log`,
      action: {
        label: 'View',
        onPress: () => navigation.popTo('Tabs', { screen: 'Train', params: { segment: 'log' } }),
      },
    });
    preview.reset();
  }

  return (
    <Screen
      title="Import history"
      banner={<OfflineBanner message="Importing needs a connection." />}
      footer={
        <>
          {toAdd !== '' && (
            <Button
              label={`Import ${toAdd}`}
              busy={adding.isPending}
              disabled={!isOnline || isBusy}
              // The failure is shown in the page.
              onPress={() => void addToLog().catch(() => undefined)}
            />
          )}
          <Button
            label={preview.isIdle ? 'Choose a file' : 'Choose another file'}
            icon="document-outline"
            look={toAdd === '' ? 'solid' : 'plain'}
            disabled={!isOnline || isBusy}
            onPress={() => void chooseFile().catch(showFailure)}
          />
        </>
      }
    >
      {failure && <Notice tone="danger" title={preview.variables?.document.name} message={failure.message} />}
      {isBusy && (
        <Card>
          <Text variant="strong">
            {running ? `Reading ${running.fileName}` : `Sending ${sending?.variables.document.name}`}
          </Text>
          <ProgressBar label="Import progress" share={running?.progress ?? sending?.sentShare ?? 0} />
        </Card>
      )}
      {toAdd !== '' && preview.data?.needsWeightUnit && (
        <Card>
          <Text variant="strong">Which unit are its weights in?</Text>
          <Text variant="small" ink="secondary">
            The file does not say. Choose the unit that the other app showed.
          </Text>
          <Segments
            label="Weight unit of the file"
            options={WEIGHT_UNITS}
            value={weightUnit}
            onChange={setWeightUnit}
          />
        </Card>
      )}
      {preview.data ? (
        <ImportSummary title={preview.variables.document.name} report={preview.data} />
      ) : (
        <ImportSources />
      )}
      <PastImports imports={imports.data?.filter(({ status }) => status === 'done') ?? []} />
      {imports.isError && isOnline && (
        <Notice
          tone="warning"
          message="Past imports could not be loaded."
          action={{ label: 'Retry', onPress: () => void imports.refetch() }}
        />
      )}
    </Screen>
  );
}
