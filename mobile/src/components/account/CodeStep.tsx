import { codeVerification } from '@athlete/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Row';
import { useCodeRequest, useCodeVerification } from '@/hooks/account';
import { useServerInfo } from '@/hooks/serverInfo';
import { showToast } from '@/stores/toast';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const verification = useCodeVerification(email);
  const request = useCodeRequest();
  const isTrialServer = useServerInfo()?.local;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeVerification),
    defaultValues: { email, code: '' },
  });
  const onError = ({ message }: Error): void => setError('code', { message });
  const verify = handleSubmit(({ code }) => verification.mutate(code, { onError }));
  const resend = (): void =>
    request.mutate(email, { onError, onSuccess: () => showToast({ message: 'A new code is on its way.' }) });

  return (
    <>
      <FormField
        control={control}
        name="code"
        label="Code"
        hint={
          isTrialServer
            ? 'This trial server sends no mail. Enter 000000.'
            : 'Six digits, good for 10 minutes.'
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void verify()}
      />
      <Button label="Sign in" busy={verification.isPending} onPress={() => void verify()} />
      <Row wrap style={styles.others}>
        <Button
          label="Send a new code"
          look="plain"
          size="compact"
          busy={request.isPending}
          onPress={resend}
        />
        <Button label="Change e-mail" look="plain" size="compact" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ others: { justifyContent: 'center' } });
