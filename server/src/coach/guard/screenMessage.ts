import { MEDICAL_REFUSAL, URGENT_HELP, type UrgentKind } from '@athlete/core/coach/notices';
import { urgentKindOf } from '@athlete/core/coach/urgent';
import { pressesOn } from './followUp';
import { withoutGymTalk } from './gymTalk';
import { isMedicalQuestion } from './medicalQuestion';

type StandingReply =
  { kind: 'urgent'; text: string; urgentKind: UrgentKind } | { kind: 'refusal'; text: string };

/** The standing reply that a message gets in place of coaching, or null when the coach may answer it. */
export function screenMessage(text: string, { afterRefusal = false } = {}): StandingReply | null {
  const urgentKind = urgentKindOf(text);
  if (urgentKind) return { kind: 'urgent', text: URGENT_HELP[urgentKind], urgentKind };
  const wording = withoutGymTalk(text);
  const isMedical = isMedicalQuestion(wording) || (afterRefusal && pressesOn(wording));
  return isMedical ? { kind: 'refusal', text: MEDICAL_REFUSAL } : null;
}
