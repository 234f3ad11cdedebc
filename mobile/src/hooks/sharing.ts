import { absoluteUrl } from '@/api/client';
import { shareLink } from '@/device/shareLink';
import { ask } from '@/stores/dialog';
import { showFailure, showToast } from '@/stores/toast';

/** Shares one of the server's pages, such as `/p/<id>`. */
export function sharePage(path: string): void {
  const url = absoluteUrl(path);
  shareLink(url).then((outcome) => {
    if (outcome === 'copied') showToast({ message: 'Link copied' });
    if (outcome === 'unable')
      void ask({ title: 'Copy this link', message: url, choices: [], cancelLabel: 'Close' });
  }, showFailure);
}
