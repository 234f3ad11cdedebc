import { describeDate } from '@athlete/core/calendar';
import type { PersonalRecord } from '@athlete/core/progress/records';
import { describeCategory, describeMeasure } from '@athlete/core/progress/wording';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import { useOpenEntry } from '@/hooks/openEntry';
import { TEXT_GROWTH } from '@/theme';

export interface RecordGroupProps {
  title: string;
  records: readonly PersonalRecord[];
}

export function RecordGroup({ title, records }: RecordGroupProps): ReactElement {
  const choice = useUnits();
  const openEntry = useOpenEntry();
  return (
    <Section title={title}>
      <Card flush>
        {records.map((record, index) => {
          const kind = 'exercise' in record ? 'workout' : 'run';
          return (
            <ListRow
              key={index}
              title={describeCategory(record)}
              detail={describeDate(record.date, 'dayMonthYear')}
              trailing={
                <Text variant="section" ink={kind} maxFontSizeMultiplier={TEXT_GROWTH.tight}>
                  {describeMeasure(record.measure, record.value, choice)}
                </Text>
              }
              onPress={() => openEntry(kind, record.entryId)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
