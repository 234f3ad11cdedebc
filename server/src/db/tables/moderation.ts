import type { Report } from '@athlete/core/api/moderation';

export interface ReportsTable extends Omit<Report, 'createdAt'> {
  /** Whose content was reported. */
  authorId: string;
  /** That athlete as they appeared then, as JSON. */
  author: string;
  text: string;
  mediaId: string | null;
  /** Opens the media to moderators, whose `<img>` and `<video>` cannot send a token. */
  mediaPass: string;
  /** The reporter's earlier report of this thing was closed, so this one cannot help to hide it. */
  isRepeat: 0 | 1;
  createdAt: number;
}

export interface ModerationTables {
  reports: ReportsTable;
}
