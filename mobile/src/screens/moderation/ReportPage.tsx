import type { ModerationAction, QueuedReport } from '@athlete/core/api/moderation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaFrame } from '@/components/feed/MediaFrame';
import { ReportChips } from '@/components/moderation/ReportChips';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useQueuedReport, useReportResolution } from '@/hooks/moderation';
import type { ScreenProps } from '@/routes';
import { confirmDanger } from '@/stores/dialog';
import { showFailure, showToast } from '@/stores/toast';
import { space } from '@/theme';

const OUTCOMES: Record<ModerationAction, string> = {
  dismiss: 'Report dismissed',
  hide: 'Content hidden',
  suspend: 'User suspended',
};

export function ReportPage({ route, navigation }: ScreenProps<'ReportDetail'>): ReactElement {
  const query = useQueuedReport(route.params.reportId);
  return (
    <Screen
      title="Report"
      footer={
        query.data?.status === 'open' && (
          <Decisions report={query.data} onDecided={() => navigation.goBack()} />
        )
      }
    >
      <Loaded query={query} whenMissing="This report isn’t available">
        {(report) => (
          <>
            <ReportChips report={report} />
            <Section title={`Reported by @${report.reporter.handle}`}>
              <Text ink="secondary">{report.details || 'No details were given.'}</Text>
            </Section>
            <Section title={`The ${report.targetType} when reported`}>
              <Card flush>
                <PersonRow person={report.content.author} />
                {report.content.media && <MediaFrame media={report.content.media} inView />}
                {report.content.text !== '' && <Text style={styles.quoted}>{report.content.text}</Text>}
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Decisions({ report, onDecided }: { report: QueuedReport; onDecided: () => void }): ReactElement {
  const resolution = useReportResolution(report.id);
  const decide = async (action: ModerationAction): Promise<void> => {
    const effect = 'They will not be able to post, comment or send messages.';
    if (
      action === 'suspend' &&
      !(await confirmDanger(`Suspend @${report.content.author.handle}?`, effect, 'Suspend'))
    )
      return;
    await resolution.mutateAsync(action);
    onDecided();
    showToast({ message: OUTCOMES[action] });
  };
  const deciding = (action: ModerationAction): { disabled: boolean; onPress: () => void } => ({
    disabled: resolution.isPending,
    onPress: () => void decide(action).catch(showFailure),
  });

  return (
    <>
      <Button label="Dismiss" tone="neutral" {...deciding('dismiss')} />
      {report.targetType !== 'user' && <Button label="Hide content" tone="warning" {...deciding('hide')} />}
      <Button label="Suspend user" tone="danger" {...deciding('suspend')} />
    </>
  );
}

const styles = StyleSheet.create({ quoted: { padding: space.lg } });
