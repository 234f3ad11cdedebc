import type { Account } from '@athlete/core/api/accounts';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { confirmAndSignOut, useAccountDeletion } from '@/hooks/leaving';
import { ask } from '@/stores/dialog';
import { showFailure } from '@/stores/toast';

export function AccountExits({
  account,
  onExport,
}: {
  account: Account;
  onExport: () => void;
}): ReactElement {
  const deletion = useAccountDeletion();
  const askAndDelete = async (): Promise<void> => {
    const answer = await ask({
      title: 'Delete your account?',
      message:
        'Your profile disappears at once. Your posts, media, workouts, runs and coach history are erased within 30 days. This cannot be undone.',
      choices: [
        { answer: 'export', label: 'Export my data first', look: 'secondary' },
        { answer: 'delete', label: 'Delete for good', look: 'danger' },
      ],
    });
    if (answer === 'export') onExport();
    if (answer === 'delete') deletion.mutate(account.id);
  };

  return (
    <Card flush>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        aria-label="Sign out"
        detail={account.email}
        trailing={null}
        onPress={() => void confirmAndSignOut().catch(showFailure)}
      />
      <ListRow
        icon="trash-outline"
        ink="danger"
        title="Delete account"
        trailing={null}
        disabled={deletion.isPending}
        onPress={() => void askAndDelete()}
      />
    </Card>
  );
}
