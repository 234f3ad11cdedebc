import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverAddress';

export function watchConnection(onChange: (online: boolean) => void): () => void {
  // By default NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  // Not `isInternetReachable`: a club's server may sit on a network that has no way out.
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
