import type { ReactElement } from 'react';
import { AccountExits } from '@/components/account/AccountExits';
import { TrainingPreferences } from '@/components/account/TrainingPreferences';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/account';
import { useExport } from '@/hooks/history';
import type { ScreenProps } from '@/routes';
import { showFailure } from '@/stores/toast';

export function Preferences({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const account = useAccount();
  const download = useExport();
  if (!account) return null;

  const exportAll = (): void => download.mutate(undefined, { onError: showFailure });
  return (
    <Screen
      title="Settings"
      banner={<OfflineBanner message="Settings can be changed once you are back online." />}
    >
      <TrainingPreferences />
      <Section title="Your data">
        <Card flush>
          <ListRow
            icon="barbell-outline"
            title="Rename or merge exercises"
            onPress={() => navigation.navigate('Exercises')}
          />
          <ListRow
            icon="cloud-upload-outline"
            title="Import history"
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            icon="download-outline"
            title={download.isPending ? 'Exporting…' : 'Export everything'}
            trailing={null}
            disabled={download.isPending}
            onPress={exportAll}
          />
        </Card>
      </Section>
      <Section title="Safety">
        <Card flush>
          <ListRow
            icon="ban-outline"
            title="Blocked athletes"
            onPress={() => navigation.navigate('Blocked')}
          />
          {account.role === 'moderator' && (
            <ListRow
              icon="shield-outline"
              title="Moderation queue"
              onPress={() => navigation.navigate('ModerationQueue')}
            />
          )}
        </Card>
      </Section>
      <Section title="Account">
        <AccountExits account={account} onExport={exportAll} />
      </Section>
    </Screen>
  );
}
