import type { NewReport } from '@athlete/core/api/moderation';
import type { Person } from '@athlete/core/api/people';
import type { Db } from '../db/tables';
import { uploadIdOf } from '../media/addresses';
import { readProfile } from '../people/profiles';
import { GUEST } from '../people/visibility';
import { readComment, setCommentStatus } from '../posts/comments';
import { readPost } from '../posts/postRows';
import { setPostStatus } from '../posts/publishing';

export type Target = Pick<NewReport, 'targetType' | 'targetId'>;

interface Snapshot {
  author: Person;
  text: string;
  mediaId: string | null;
}

/** A thing as this viewer sees it now. A post or comment that they cannot see is a 404. */
export async function snapshotOf(
  trx: Db,
  viewerId: string,
  { targetType, targetId }: Target,
): Promise<Snapshot> {
  if (targetType === 'post') {
    const { author, caption, mediaUrl } = await readPost(trx, viewerId, targetId);
    return { author, text: caption, mediaId: uploadIdOf(mediaUrl) };
  }
  if (targetType === 'comment') {
    const { author, text } = await readComment(trx, viewerId, targetId);
    return { author, text, mediaId: null };
  }
  // As a guest, so that blocking someone is no way to escape their report.
  const { id, handle, displayName, avatarUrl, isSample, sport } = await readProfile(trx, GUEST, targetId);
  return {
    author: { id, handle, displayName, avatarUrl, isSample },
    text: sport ?? '',
    mediaId: uploadIdOf(avatarUrl ?? ''),
  };
}

/** Hides or restores a post or comment. An athlete is never hidden. */
export async function setHidden(trx: Db, { targetType, targetId }: Target, hidden: boolean): Promise<void> {
  if (targetType === 'post') await setPostStatus(trx, targetId, hidden ? 'hidden' : 'published');
  if (targetType === 'comment') await setCommentStatus(trx, targetId, hidden ? 'hidden' : 'visible');
}
