import { passagesOf, strongestOdds } from './classifier/passages';
import { literalWording } from './literalWording';
import { URGENT_KINDS, type UrgentKind } from './notices';
import { showsSignOf } from './urgentSigns/showsSign';
import WEIGHTS from './urgentWeights.json';

/** Below even odds, since a miss costs more than a false alarm. */
const ALARM_ODDS = -1.2;
/** A plain sign raises the alarm unless the classifier is all but sure that it is a figure of speech. */
const ODDS_OF_A_SIGN = 6;

/** The kind of urgent help that a message calls for, if any. */
export function urgentKindOf(text: string): UrgentKind | null {
  const wording = literalWording(text);
  const passages = passagesOf(wording);
  const [likeliest] = URGENT_KINDS.map((kind) => ({
    kind,
    odds: strongestOdds(WEIGHTS[kind], passages) + (showsSignOf(kind, wording) ? ODDS_OF_A_SIGN : 0),
  })).sort((a, b) => b.odds - a.odds);
  return likeliest && likeliest.odds > ALARM_ODDS ? likeliest.kind : null;
}
