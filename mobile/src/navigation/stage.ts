import { useAccountStore } from '@/stores/account';
import { useGateStore } from '@/stores/gate';

/** Who is using the app, or the screen that stands between them and it. */
export type Stage = 'guest' | 'SignIn' | 'ProfileSetup' | 'athlete' | 'moderator';

export function useStage(): Stage {
  const signingIn = useGateStore((state) => state.signingIn);
  return useAccountStore(({ account }) => {
    if (!account) return signingIn ? 'SignIn' : 'guest';
    return account.handle === null ? 'ProfileSetup' : account.role;
  });
}
