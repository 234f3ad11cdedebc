import type { Person } from '@athlete/core/api/people';
import type { InitialState } from '@react-navigation/native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from './persisted';
import type { ReportTarget } from './report';

/** Something that needs an account. It is plain data, so it can wait on the device while a guest signs up. */
export type Intent =
  | { action: 'like'; postId: string }
  | { action: 'comment'; postId: string }
  | { action: 'follow' | 'message' | 'block'; person: Pick<Person, 'id' | 'handle'> }
  | { action: 'report'; target: ReportTarget }
  | { action: 'post' }
  | { action: 'open'; tab: 'Train' | 'Coach' | 'Messages' };

interface GateState {
  /** What the sign-up prompt is showing. */
  prompted: Intent | null;
  /** Whether Sign-in is open. It is on a first launch, and stays shut once someone chooses to be a guest. */
  signingIn: boolean;
  /** The address that a code went to, kept while the athlete leaves the app to look it up. */
  codeSentTo: string | null;
  /** What to do once the account is ready, and the screens that were open. */
  waiting: { intent: Intent; place: InitialState | undefined } | null;
}

export const useGateStore = create<GateState>()(
  persist(
    (): GateState => ({ prompted: null, signingIn: true, codeSentTo: null, waiting: null }),
    keptOnDevice('session/gate', ({ prompted, ...kept }: GateState) => kept),
  ),
);

export function promptSignUp(intent: Intent | null): void {
  useGateStore.setState({ prompted: intent });
}

export function openSignIn(waiting: GateState['waiting'] = null): void {
  useGateStore.setState({ prompted: null, signingIn: true, waiting });
}

export function browseAsGuest(): void {
  useGateStore.setState({ signingIn: false, codeSentTo: null, waiting: null });
}
