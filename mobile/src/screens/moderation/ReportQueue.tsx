import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ReportChips } from '@/components/moderation/ReportChips';
import { Card } from '@/components/ui/Card';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOpenReports } from '@/hooks/moderation';
import type { ScreenProps } from '@/routes';
import { space } from '@/theme';

const TARGET_NAMES = { user: 'Profile of', post: 'Post by', comment: 'Comment by' };

export function ReportQueue({ navigation }: ScreenProps<'ModerationQueue'>): ReactElement {
  return (
    <Screen scroll={false} title="Moderation queue">
      <PagedList
        pages={useOpenReports()}
        renderItem={({ item: report }) => (
          <Card
            style={styles.report}
            onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
          >
            <Text variant="strong">{`${TARGET_NAMES[report.targetType]} @${report.content.author.handle}`}</Text>
            {report.content.text !== '' && (
              <Text variant="small" ink="secondary" numberOfLines={2}>
                {report.content.text}
              </Text>
            )}
            <ReportChips report={report} />
          </Card>
        )}
        empty={
          <EmptyNotice
            icon="shield-checkmark-outline"
            tone="success"
            title="No open reports"
            message="New reports appear here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: { marginHorizontal: space.lg, marginTop: space.md, gap: space.sm },
});
