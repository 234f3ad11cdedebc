import type { SharedLogs } from '@athlete/core/api/coachPlan';
import { URGENT_HELP } from '@athlete/core/coach/notices';
import { datesWithStatus, followedNote } from '@athlete/core/coach/planProgress';
import { logsToShare } from '@athlete/core/coach/sharedLogs';
import { urgentKindOf } from '@athlete/core/coach/urgent';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { newId } from '@/device/ids';
import { useCoachDraftStore, type Question } from '@/stores/coachDraft';
import { useTrainingStore } from '@/stores/training/store';
import { useToday } from './clock';
import { isOverDailyLimit, useCoachAllowance, useCoachRequest, type Exchange } from './coach';
import { usePlanNotes } from './planNotes';
import { useTrackedSessions } from './planProgress';

/** The one source of both the preview and the request, so the two cannot differ. */
export function useSharedLogs(): SharedLogs {
  const workouts = useTrainingStore((state) => state.workouts);
  const runs = useTrainingStore((state) => state.runs);
  const today = useToday();
  return useMemo(() => logsToShare({ workouts, runs }, today), [workouts, runs, today]);
}

export interface Conversation {
  send: (text: string) => void;
  /** A question with no reply yet: on its way if `isWaiting`, and otherwise failed. */
  unanswered?: Question;
  isWaiting: boolean;
  error: Error | null;
  retry: () => void;
  /** Moves the unanswered question back into the text box. */
  takeBack: () => void;
  /** A message that stayed on the phone, and the help shown for it. */
  urgent?: { text: string; help: string };
  /** Moves that message back into the text box, for when the check misread it. */
  reword: () => void;
  hitLimit: boolean;
  hasMissedSessions: boolean;
}

export function useCoachConversation(exchanges: readonly Exchange[]): Conversation {
  const draft = useCoachDraftStore();
  const sent = useStore(draft, (state) => state.unanswered);
  const aboutNoteId = useStore(draft, (state) => state.planNoteId);
  const request = useCoachRequest();
  const remaining = useCoachAllowance()?.remaining;
  const [urgent, setUrgent] = useState<Conversation['urgent']>();
  const [triedPastLimit, setTriedPastLimit] = useState(false);

  const today = useToday();
  const logs = useSharedLogs();
  const { notes } = usePlanNotes();
  const note = notes.find(({ id }) => id === aboutNoteId) ?? followedNote(notes, today);
  const sessions = useTrackedSessions(note?.plan);
  const progress = note && {
    doneDates: datesWithStatus(sessions, 'done'),
    missedDates: datesWithStatus(sessions, 'missed'),
  };

  // A reply that came after the phone gave up waiting turns up in the thread.
  const unanswered = exchanges.some((exchange) => exchange.request.id === sent?.id) ? undefined : sent;

  function putInBox(earlier: string): void {
    draft.setState(({ text }) => ({ text: `${earlier}\n${text}`.trim() }));
  }

  function returnToBox(question: Question): void {
    putInBox(question.text);
    draft.setState({ unanswered: undefined });
  }

  function deliver(question: Question): void {
    draft.setState({ unanswered: question });
    request
      .mutateAsync({ ...question, ...progress, today, logs: draft.getState().sharesLogs ? logs : undefined })
      .then(
        () => draft.setState({ unanswered: undefined, planNoteId: undefined }),
        (error: unknown) => {
          if (!isOverDailyLimit(error)) return;
          returnToBox(question);
          setTriedPastLimit(true);
        },
      );
  }

  function send(text: string): void {
    const urgentKind = urgentKindOf(text);
    setUrgent(urgentKind ? { text, help: URGENT_HELP[urgentKind] } : undefined);
    setTriedPastLimit(!urgentKind && remaining === 0);
    if (!urgentKind && remaining === 0) return;

    if (draft.getState().text.trim() === text) draft.setState({ text: '' });
    if (urgentKind) return;
    if (unanswered && unanswered.text !== text) returnToBox(unanswered);
    deliver(unanswered?.text === text ? unanswered : { id: newId(), text, planNoteId: aboutNoteId });
  }

  return {
    send,
    unanswered,
    isWaiting: request.isPending,
    error: request.error,
    retry: () => unanswered && deliver(unanswered),
    takeBack: () => unanswered && returnToBox(unanswered),
    urgent,
    reword: () => {
      if (urgent) putInBox(urgent.text);
      setUrgent(undefined);
    },
    hitLimit: triedPastLimit && !remaining,
    hasMissedSessions: sessions.some(({ status }) => status === 'missed'),
  };
}
