import type { ReactElement } from 'react';
import { TrainingPreferences } from '@/components/account/TrainingPreferences';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { signOut } from '@/hooks/account';
import { showFailure } from '@/stores/toast';

export function Preferences(): ReactElement {
  return (
    <Screen title="Settings">
      <TrainingPreferences />
      <Button label="Sign out" onPress={() => void signOut().catch(showFailure)} />
    </Screen>
  );
}
