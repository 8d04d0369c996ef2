import { IconButton } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { findNextMarker, findPreviousMarker, type Marker } from '../archive/markers';
import type { Playback } from '../player/use-playback';
import { TextControl } from './text-control';
import { usePlayheadTime } from './use-playhead-time';

const SKIP_SECONDS = 10;

interface TransportControlsProps {
  playback: Playback;
  markers: Marker[];
}

export function TransportControls({ playback, markers }: TransportControlsProps) {
  const { t } = useTranslation('cameras');
  const playheadTime = usePlayheadTime(playback);
  const previousMarker = findPreviousMarker(markers, playheadTime);
  const nextMarker = findNextMarker(markers, playheadTime);

  return (
    <>
      <IconButton
        icon="play-skip-back"
        variant="plain"
        aria-label={t('controls.previousEvent')}
        isDisabled={!previousMarker}
        onPress={() => previousMarker && playback.seekTo(previousMarker.time)}
      />
      <TextControl
        label={t('controls.skipBackward', { seconds: SKIP_SECONDS })}
        aria-label={t('controls.skipBackwardLabel', { seconds: SKIP_SECONDS })}
        onPress={() => playback.skipBackward(SKIP_SECONDS)}
      />
      <IconButton
        icon={playback.isPaused ? 'play' : 'pause'}
        variant="contrast"
        size={52}
        aria-label={t(playback.isPaused ? 'controls.play' : 'controls.pause')}
        isDisabled={!playback.canTogglePause}
        onPress={playback.togglePause}
      />
      <TextControl
        label={t('controls.skipForward', { seconds: SKIP_SECONDS })}
        aria-label={t('controls.skipForwardLabel', { seconds: SKIP_SECONDS })}
        isDisabled={playback.isLive}
        onPress={() => playback.skipForward(SKIP_SECONDS)}
      />
      <IconButton
        icon="play-skip-forward"
        variant="plain"
        aria-label={t('controls.nextEvent')}
        isDisabled={!nextMarker}
        onPress={() => nextMarker && playback.seekTo(nextMarker.time)}
      />
    </>
  );
}
