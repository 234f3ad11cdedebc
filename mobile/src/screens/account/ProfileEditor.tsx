import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/account/ProfileForm';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/routes';

export function ProfileEditor({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  return (
    <Screen
      title="Edit profile"
      banner={<OfflineBanner message="Changes can be saved once you are back online." />}
    >
      {/* The profile underneath is known by its handle, which may just have changed. */}
      <ProfileForm submitLabel="Save" onSaved={(handle) => navigation.popTo('Profile', { handle })} />
    </Screen>
  );
}
