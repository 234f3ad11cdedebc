import { displayNameField, handleField, sportField, type AccountChanges } from '@athlete/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ApiError } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useAccountChange } from '@/hooks/account';
import { useAvatarUpload } from '@/hooks/pickedMedia';
import { AvatarField } from './AvatarField';

const profileFields = z.object({ handle: handleField, displayName: displayNameField, sport: sportField });

interface ProfileFormProps {
  submitLabel: string;
  /** Saved together with the profile. */
  alsoSave?: AccountChanges;
  onSaved?: (handle: string) => void;
}

export function ProfileForm({ submitLabel, alsoSave, onSaved }: ProfileFormProps): ReactElement {
  const account = useAccount();
  const change = useAccountChange();
  // Undefined until it is changed here.
  const [avatarUrl, setAvatarUrl] = useState<string | null>();
  const upload = useAvatarUpload(setAvatarUrl);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(profileFields),
    defaultValues: {
      handle: account?.handle ?? '',
      displayName: account?.displayName ?? '',
      sport: account?.sport ?? '',
    },
  });

  const save = handleSubmit((profile) =>
    change.mutate(
      { ...alsoSave, ...profile, sport: profile.sport || null, avatarUrl },
      {
        onSuccess: () => onSaved?.(profile.handle),
        onError: (error) =>
          setError(error instanceof ApiError && error.status === 409 ? 'handle' : 'root', {
            message: error.message,
          }),
      },
    ),
  );

  return (
    <>
      <AvatarField
        avatarUrl={avatarUrl === undefined ? (account?.avatarUrl ?? null) : avatarUrl}
        upload={upload}
        onRemove={() => setAvatarUrl(null)}
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        hint="3 to 20 letters, digits or underscores."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="sport"
        label="Sport (optional)"
        placeholder="Running, powerlifting…"
      />
      {formState.errors.root?.message !== undefined && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
      <Button
        label={submitLabel}
        busy={change.isPending}
        disabled={upload.isPending}
        onPress={() => void save()}
      />
    </>
  );
}
