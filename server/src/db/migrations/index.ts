import type { Migration } from 'kysely';
import * as system from './001-system';
import * as accounts from './002-accounts';
import * as training from './003-training';
import * as history from './004-history';
import * as people from './005-people';
import * as media from './006-media';
import * as posts from './007-posts';
import * as moderation from './008-moderation';
import * as coach from './009-coach';
import * as chat from './010-chat';
import * as feedIndex from './011-feed-index';

/** Applied in the order of their names. A released migration never changes: add one. */
export const migrations: Record<string, Migration> = {
  '001-system': system,
  '002-accounts': accounts,
  '003-training': training,
  '004-history': history,
  '005-people': people,
  '006-media': media,
  '007-posts': posts,
  '008-moderation': moderation,
  '009-coach': coach,
  '010-chat': chat,
  '011-feed-index': feedIndex,
};
