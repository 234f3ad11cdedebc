import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/account/ProfileForm';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Button } from '@/components/ui/Button';
import { deviceTimeZone, unitsOfLocale } from '@/device/locale';
import { signOut } from '@/hooks/account';
import { showFailure } from '@/stores/toast';

export function ProfileSetup(): ReactElement {
  // The ways out are to save or to sign out, and both close this screen by themselves.
  usePreventRemove(true, () => undefined);
  return (
    <WelcomeFrame
      title="Set up your profile"
      message="Your profile and posts are public. Your workouts, runs and routes are private."
    >
      <ProfileForm submitLabel="Save profile" alsoSave={{ ...unitsOfLocale(), timeZone: deviceTimeZone() }} />
      <Button
        label="Sign out"
        tone="neutral"
        look="plain"
        onPress={() => void signOut().catch(showFailure)}
      />
    </WelcomeFrame>
  );
}
