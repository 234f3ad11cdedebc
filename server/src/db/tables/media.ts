export interface MediaTable {
  id: string;
  ownerId: string;
  format: 'jpg' | 'mp4' | 'webm';
  width: number;
  height: number;
  blurhash: string;
  durationSec: number | null;
  /** `fresh` until it first becomes a post or an avatar, and `removing` while its files are deleted. */
  state: 'fresh' | 'used' | 'removing';
  /** When the clean-up should next ask whether anything still needs it. */
  checkAt: number | null;
}

export interface MediaTables {
  media: MediaTable;
}
