import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/account/ProfileForm';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/routes';

export function ProfileEditor({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  return (
    <Screen title="Edit profile">
      <ProfileForm submitLabel="Save" onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
