import { useAppSelector } from '@/store/hooks';
import { selectCurrentCall } from '../live-calls-slice';
import { useCallCoordinator } from '../use-call-coordinator';
import { CallScreen } from './call-screen';
import { CallWindow } from './call-window';

/**
 * Listens for calls and shows the current one above the whole app. It is not a route, so a call
 * covers open sheets and leaves the navigation state and unsaved forms untouched.
 */
export function CallOverlay() {
  const coordinator = useCallCoordinator();
  const call = useAppSelector(selectCurrentCall);
  if (!call) return null;

  return (
    <CallWindow>
      <CallScreen key={call.id} call={call} coordinator={coordinator} />
    </CallWindow>
  );
}
