import { useEffect, useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/routes';
import { browseAsGuest, useGateStore } from '@/stores/gate';

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const codeSentTo = useGateStore((state) => state.codeSentTo);
  const [lastEmail, setLastEmail] = useState('');

  // Going back is choosing to stay a guest.
  useEffect(() => navigation.addListener('beforeRemove', browseAsGuest), [navigation]);

  const changeEmail = (): void => {
    setLastEmail(codeSentTo ?? '');
    useGateStore.setState({ codeSentTo: null });
  };

  return (
    <WelcomeFrame
      withMark
      title={codeSentTo ? 'Check your mail' : 'Beat your last best'}
      message={
        codeSentTo
          ? `Enter the code sent to ${codeSentTo}.`
          : 'Log workouts, record runs and race the athlete you were last week.'
      }
    >
      {codeSentTo ? (
        <CodeStep email={codeSentTo} onChangeEmail={changeEmail} />
      ) : (
        <EmailStep lastEmail={lastEmail} />
      )}
      <Button label="Continue as guest" tone="neutral" look="tinted" onPress={browseAsGuest} />
    </WelcomeFrame>
  );
}
