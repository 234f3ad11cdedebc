import type { Kysely } from 'kysely';
import type { AccountsTables } from './accounts';
import type { TrainingTables } from './training';
import type { HistoryTables } from './history';
import type { PeopleTables } from './people';
import type { MediaTables } from './media';
import type { PostsTables } from './posts';
import type { ModerationTables } from './moderation';
import type { CoachTables } from './coach';
import type { ChatTables } from './chat';
import type { SystemTables } from './system';

export type Tables = SystemTables &
  AccountsTables &
  TrainingTables &
  HistoryTables &
  PeopleTables &
  MediaTables &
  PostsTables &
  ModerationTables &
  CoachTables &
  ChatTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
