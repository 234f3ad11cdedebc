import type { QueuedReport } from '@athlete/core/api/moderation';
import { pluralize } from '@athlete/core/text';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { REASON_LABELS } from './reasonLabels';

const STATUS_LABELS: Partial<Record<QueuedReport['targetStatus'], string>> = {
  hidden: 'Hidden',
  deleted: 'Deleted',
  suspended: 'Suspended',
};

export function ReportChips({ report }: { report: QueuedReport }): ReactElement {
  const status = STATUS_LABELS[report.targetStatus];
  return (
    <Row wrap>
      <Chip label={REASON_LABELS[report.reason]} tone="danger" icon="flag" />
      <Chip label={pluralize(report.openReports, 'open report')} tone="neutral" />
      {status && <Chip label={status} tone="warning" />}
    </Row>
  );
}
