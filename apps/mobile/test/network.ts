import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { apiStub } from './api-stub';

const listeners = new Set<NetInfoChangeHandler>();
let isNetworkConnected = true;

function notifyListener(listener: NetInfoChangeHandler) {
  listener({ isConnected: isNetworkConnected } as NetInfoState);
}

beforeEach(() => {
  isNetworkConnected = true;
  // NetInfo calls a new listener with the current state, and then on every change.
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listeners.add(listener);
    notifyListener(listener);
    return () => listeners.delete(listener);
  });
});

/** `false` is airplane mode: NetInfo reports no connection, and the API stub cannot be reached. */
export function setNetworkConnected(isConnected: boolean) {
  isNetworkConnected = isConnected;
  apiStub.setReachable(isConnected);
  act(() => listeners.forEach(notifyListener));
}
