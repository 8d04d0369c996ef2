import type { Camera } from '@kalitka/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { useIsOnline } from '@/connectivity/use-is-online';
import { selectIsCallInProgress } from '@/features/calls/live-calls-slice';
import { DownloadFragmentSheet } from '@/features/clips/download-fragment-sheet';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useAppSelector } from '@/store/hooks';
import { toDate, type UnixTime } from '../archive/unix-time';
import { useTimelineViewport } from '../timeline/use-timeline-viewport';
import { DarkScreen } from './dark-screen';
import { GoLiveButton } from './go-live-button';
import { PlayerDetails } from './player-details';
import { useFullScreen } from './use-full-screen';
import { useGapNotice } from './use-gap-notice';
import { usePlayback } from './use-playback';
import { VideoArea } from './video-area';

interface CameraPlayerProps {
  camera: Camera;
  requestedTime: UnixTime | null;
}

function useIsStreamingAllowed(): boolean {
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  // On iOS, any expo-video player replaces the audio session and so cuts a call's microphone.
  const isCallInProgress = useAppSelector(selectIsCallInProgress);
  return isOnline && isScreenVisible && !isCallInProgress;
}

export function CameraPlayer({ camera, requestedTime }: CameraPlayerProps) {
  const { t } = useTranslation('cameras');
  const playback = usePlayback(camera, requestedTime, useIsStreamingAllowed());
  const viewport = useTimelineViewport(camera.id, playback);
  const { isFullScreen, toggleFullScreen } = useFullScreen();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [clipStart, setClipStart] = useState(playback.initialTime);
  useGapNotice(playback.source);

  function openDownloadSheet() {
    setClipStart(playback.playhead.get());
    setIsSheetVisible(true);
  }

  return (
    <>
      <DarkScreen
        isFullScreen={isFullScreen}
        header={
          <BackHeader
            title={camera.name}
            subtitle={t('player.retention', { count: camera.retentionDays })}
            action={<GoLiveButton playback={playback} />}
          />
        }
      >
        <VideoArea
          camera={camera}
          playback={playback}
          viewport={viewport}
          isFullScreen={isFullScreen}
          onToggleFullScreen={toggleFullScreen}
        />
        {!isFullScreen && (
          <PlayerDetails
            camera={camera}
            playback={playback}
            viewport={viewport}
            onDownloadPress={openDownloadSheet}
          />
        )}
      </DarkScreen>
      <DownloadFragmentSheet
        isVisible={isSheetVisible}
        camera={camera}
        initialStart={toDate(clipStart)}
        availableFrom={toDate(playback.minTime)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
