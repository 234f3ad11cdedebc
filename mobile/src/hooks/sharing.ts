import { absoluteUrl } from '@/api/client';
import { shareLink } from '@/device/shareLink';
import { showFailure, showToast } from '@/stores/toast';

/** Shares one of the server's pages, such as `/p/<id>`. */
export function sharePage(path: string): void {
  shareLink(absoluteUrl(path)).then((outcome) => {
    if (outcome === 'copied') showToast({ message: 'Link copied' });
  }, showFailure);
}
