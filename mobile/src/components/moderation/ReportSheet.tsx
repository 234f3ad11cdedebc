import { TEXT_LIMITS } from '@athlete/core/api/limits';
import type { ReportReason } from '@athlete/core/api/moderation';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { isOverLimit } from '@/components/ui/CharacterCounter';
import { ChoiceChip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useReportSubmission } from '@/hooks/moderation';
import { setReportTarget, type ReportTarget } from '@/stores/report';
import { showToast } from '@/stores/toast';
import { REASON_LABELS } from './reasonLabels';

export function ReportSheet({ target }: { target: ReportTarget }): ReactElement {
  const [reason, setReason] = useState<ReportReason>();
  const [details, setDetails] = useState('');
  const submission = useReportSubmission();
  const close = (): void => setReportTarget(null);
  const onSuccess = (): void => {
    close();
    showToast({ message: 'Thank you. A moderator will look at it.' });
  };

  return (
    <Sheet title={`Report ${target.targetType}`} holdsTyping={details !== ''} onClose={close}>
      <Labelled label="Reason">
        <Row wrap>
          {(Object.keys(REASON_LABELS) as ReportReason[]).map((option) => (
            <ChoiceChip
              key={option}
              label={REASON_LABELS[option]}
              selected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </Row>
      </Labelled>
      <Field
        label="Details (optional)"
        multiline
        limit={TEXT_LIMITS.reportDetails}
        value={details}
        onChangeText={setDetails}
      />
      {submission.error && <Notice tone="danger" message={submission.error.message} />}
      <Button
        label="Send report"
        busy={submission.isPending}
        disabled={!reason || isOverLimit(details, TEXT_LIMITS.reportDetails)}
        onPress={() =>
          reason &&
          submission.mutate({ ...target, reason, details: details.trim() || undefined }, { onSuccess })
        }
      />
    </Sheet>
  );
}
