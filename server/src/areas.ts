import { accountsArea } from './accounts/area';
import type { Area } from './area';
import { chatArea } from './chat/area';
import { coachArea } from './coach/area';
import { deletionArea } from './deletion/area';
import { historyArea } from './history/area';
import { mediaArea } from './media/area';
import { moderationArea } from './moderation/area';
import { operationsArea } from './operations/area';
import { pagesArea } from './pages/area';
import { peopleArea } from './people/area';
import { postsArea } from './posts/area';
import { samplesArea } from './samples/area';
import { trainingArea } from './training/area';
import { webArea } from './web/area';

/** An area comes after those that its rows refer to. Purges run from the last to the first. */
export const areas: Area[] = [
  operationsArea,
  accountsArea,
  trainingArea,
  historyArea,
  mediaArea,
  peopleArea,
  postsArea,
  moderationArea,
  coachArea,
  chatArea,
  deletionArea,
  pagesArea,
  samplesArea,
  webArea,
];
