import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchConnection(onChange: (online: boolean) => void): () => void {
  // By default NetInfo polls a Google host, but a club's server may sit on a network that has no way out.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stop = NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  // iOS reports no change that came while the app was suspended.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stop();
    foreground.remove();
  };
}
