import type { Call } from '@kalitka/api-client';
import { Button } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/store/hooks';
import type { CallCoordinator } from '../call-coordinator';
import { selectAcceptStatus, selectCallOutcome } from '../live-calls-slice';
import { useCallAudio } from '../media/use-call-audio';
import { RingingControls, TalkingControls } from './call-controls';
import { CallHeader } from './call-header';
import { CallLayout } from './call-layout';
import { CallNotice } from './call-notice';
import { CallOutcomeMessage } from './call-outcome-message';
import { CallPicture } from './call-picture';
import { useCallLifecycle } from './use-call-lifecycle';
import { useOpenCallDoor } from './use-open-call-door';
import { WaitingCallBanner } from './waiting-call-banner';

interface CallScreenProps {
  call: Call;
  coordinator: CallCoordinator;
}

export function CallScreen({ call, coordinator }: CallScreenProps) {
  const { t } = useTranslation('calls');
  const outcome = useAppSelector((state) => selectCallOutcome(state, call.id));
  const acceptStatus = useAppSelector((state) => selectAcceptStatus(state, call.id));
  const phase = useCallLifecycle(call, outcome, coordinator);
  const audio = useCallAudio(call, phase === 'talking');
  const { openDoor, isOpening, openError } = useOpenCallDoor(call.id, coordinator);
  const hangUpCall = () => coordinator.hangUpCall(call.id);

  return (
    <CallLayout
      snapshotUrl={call.snapshotUrl}
      header={<CallHeader call={call} phase={phase} isConnecting={audio.status === 'connecting'} />}
      picture={<CallPicture call={call} isLive={phase !== 'ended'} />}
      notices={
        <>
          <WaitingCallBanner />
          <CallNotice
            openError={outcome ? undefined : openError}
            hasAcceptFailed={phase === 'ringing' && acceptStatus === 'failed'}
            audio={phase === 'talking' ? audio : undefined}
          />
        </>
      }
    >
      {outcome ? (
        <CallOutcomeMessage outcome={outcome} />
      ) : (
        <Button
          label={t('live.open')}
          icon="lock-open"
          variant="contrast"
          size="large"
          isLoading={isOpening}
          onPress={openDoor}
        />
      )}
      {phase === 'ringing' && (
        <RingingControls
          isAccepting={acceptStatus === 'pending'}
          onAccept={() => coordinator.acceptCall(call.id)}
          onDecline={hangUpCall}
        />
      )}
      {phase === 'talking' && <TalkingControls audio={audio} onEnd={hangUpCall} />}
    </CallLayout>
  );
}
