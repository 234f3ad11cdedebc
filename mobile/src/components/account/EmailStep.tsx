import { codeRequest } from '@athlete/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useCodeRequest } from '@/hooks/account';

export function EmailStep({ lastEmail }: { lastEmail: string }): ReactElement {
  const request = useCodeRequest();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { email: lastEmail },
  });
  const send = handleSubmit(({ email }) =>
    request.mutate(email, { onError: ({ message }) => setError('email', { message }) }),
  );

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        hint="We send you a code. There is no password."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void send()}
      />
      <Button label="Send code" busy={request.isPending} onPress={() => void send()} />
    </>
  );
}
