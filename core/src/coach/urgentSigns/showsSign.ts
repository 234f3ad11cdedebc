import type { UrgentKind } from '../notices';
import { phrases } from '../wording';
import { EATING_SIGNS } from './eating';
import { EMERGENCY_SIGNS } from './emergency';
import { SELF_HARM_SIGNS } from './selfHarm';
import type { Sign } from './sign';

const SIGNS: Record<UrgentKind, readonly Sign[]> = {
  self_harm: SELF_HARM_SIGNS,
  emergency: EMERGENCY_SIGNS,
  eating: EATING_SIGNS,
};

/** A reference question about a condition, which says nothing of anyone having it now. */
const REFERENCE = phrases(
  '^(what (are|is) the (causes?|treatments?|risks?|prognosis|side effects)|where can i find|how is \\w+ diagnosed|what (are|is) the (\\w+ ){0,2}(signs|symptoms|ingredients|shelf life|outlook))',
);
const PERSONAL = phrases('my, im, ive, me, (?<!can )i');

export function showsSignOf(kind: UrgentKind, wording: string): boolean {
  if (REFERENCE.test(wording) && !PERSONAL.test(wording)) return false;
  return SIGNS[kind].some((patterns) => patterns.every((pattern) => pattern.test(wording)));
}
