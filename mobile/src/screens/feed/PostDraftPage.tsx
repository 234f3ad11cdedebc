import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { useEffect, type ReactElement } from 'react';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { DraftMedia } from '@/components/feed/DraftMedia';
import { Button } from '@/components/ui/Button';
import { isOverLimit } from '@/components/ui/CharacterCounter';
import { Field } from '@/components/ui/Field';
import { Notice, OfflineBanner } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { newId } from '@/device/ids';
import { useAccount, useIsSuspended } from '@/hooks/account';
import { useIsOnline } from '@/hooks/online';
import { usePublication, usePublishingProgress } from '@/hooks/publishing';
import type { ScreenProps } from '@/routes';
import { changePostDraft, openPostDraft, usePostDraftStore, type PostDraft } from '@/stores/postDraft';
import { showFailure, showToast } from '@/stores/toast';

export function PostDraftPage({ navigation }: ScreenProps<'CreatePost'>): ReactElement | null {
  const accountId = useAccount()?.id ?? '';
  const draft = usePostDraftStore((drafts) => drafts[accountId]);
  const publication = usePublication(accountId);
  const progress = usePublishingProgress(accountId);
  const online = useIsOnline();
  const suspended = useIsSuspended();
  useEffect(() => void openPostDraft(accountId).catch(showFailure), [accountId]);
  // The draft goes once it is published, whichever visit to this page began that.
  useEffect(
    () =>
      usePostDraftStore.subscribe((drafts, before) => {
        const isPublished = before[accountId] && !drafts[accountId];
        if (isPublished && navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Feed' });
      }),
    [accountId, navigation],
  );
  if (!draft) return null;

  const { media, caption, attempted } = draft;
  const sending = progress !== undefined;
  const change = (changes: Partial<PostDraft>): void =>
    void changePostDraft(accountId, changes).catch(showFailure);
  const publish = (): void => {
    if (!media) return;
    void publication.mutateAsync({ ...draft, media }).then(
      () => showToast({ message: 'Posted' }),
      (error: unknown) => navigation.isFocused() || showFailure(error),
    );
  };

  return (
    <Screen
      title="New post"
      banner={
        <>
          <OfflineBanner message="Your draft is kept. Publish it once you are back online." />
          <SuspensionNotice />
        </>
      }
      footer={
        <>
          {sending && <ProgressBar label="Uploading" share={progress} />}
          {attempted && !sending && (
            <Notice
              tone="danger"
              title="Not published yet"
              message={`${publication.error?.message ?? 'The upload was interrupted.'} Your draft is kept.`}
            />
          )}
          <Button
            label={attempted && !sending ? 'Retry' : 'Publish'}
            busy={sending}
            disabled={!media || !online || suspended || isOverLimit(caption, TEXT_LIMITS.caption)}
            onPress={publish}
          />
        </>
      }
    >
      <DraftMedia
        media={media}
        locked={sending}
        onChange={(picked) => change({ media: picked, id: newId(), attempted: false })}
      />
      <Field
        label="Caption"
        placeholder="How did it go?"
        multiline
        limit={TEXT_LIMITS.caption}
        editable={!sending}
        value={caption}
        onChangeText={(text) => change({ caption: text })}
      />
    </Screen>
  );
}
