import type { ImportReport } from '@athlete/core/api/history';
import { describeDate } from '@athlete/core/calendar';
import { formatNumber, pluralize } from '@athlete/core/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatTile, TileRow } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';

const SHOWN_REASONS = 20;
const SHOWN_NAMES = 3;

function Skipped({ skipped, skippedCount }: ImportReport): ReactElement {
  const namesByReason = new Map<string, string[]>();
  for (const { name, reason } of skipped)
    namesByReason.set(reason, [...(namesByReason.get(reason) ?? []), name]);
  const shown = [...namesByReason].slice(0, SHOWN_REASONS);
  const unshown = skippedCount - shown.reduce((count, [, names]) => count + names.length, 0);
  return (
    <>
      <Text role="heading" aria-level={3} variant="strong">
        {formatNumber(skippedCount)} skipped
      </Text>
      {shown.map(([reason, names]) => (
        <View key={reason}>
          <Text variant="small">{reason}</Text>
          <Text variant="caption" ink="muted">
            {names.slice(0, SHOWN_NAMES).join(' · ')}
            {names.length > SHOWN_NAMES && ` and ${formatNumber(names.length - SHOWN_NAMES)} more`}
          </Text>
        </View>
      ))}
      {unshown > 0 && <Text variant="small">And {formatNumber(unshown)} more.</Text>}
    </>
  );
}

/** What a file holds, over which dates, and what is left out and why. */
export function ImportSummary({ title, report }: { title: string; report: ImportReport }): ReactElement {
  const dates = [...new Set([report.firstDate, report.lastDate])].flatMap((date) =>
    date ? describeDate(date, 'full') : [],
  );
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        <Text variant="small" ink="secondary">
          {dates.join(' to ') || 'Nothing new to add'}
        </Text>
      </View>
      {dates.length > 0 && (
        <TileRow>
          <StatTile tone="workout" label="Workouts" value={formatNumber(report.workouts)} />
          <StatTile label="Sets" value={formatNumber(report.sets)} />
          <StatTile tone="run" label="Runs" value={formatNumber(report.runs)} />
        </TileRow>
      )}
      {report.duplicates > 0 && (
        <Text variant="small">
          {pluralize(report.duplicates, 'duplicate')} left out, so nothing counts twice.
        </Text>
      )}
      {report.skippedCount > 0 && <Skipped {...report} />}
    </Card>
  );
}
