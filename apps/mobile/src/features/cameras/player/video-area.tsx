import type { Camera } from '@kalitka/api-client';
import { IconButton, LiveBadge, mediaColors, Spinner, spacing } from '@kalitka/ui';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineProps } from '../timeline/timeline';
import { FullScreenControls } from './full-screen-controls';
import { useVideoState } from './use-video-state';
import { VideoMessage } from './video-message';
import { VideoStream } from './video-stream';
import { ZoomableView } from './zoomable-view';

interface VideoAreaProps extends TimelineProps {
  camera: Camera;
  isFullScreen: boolean;
  onToggleFullScreen(): void;
}

export function VideoArea({
  camera,
  playback,
  viewport,
  isFullScreen,
  onToggleFullScreen,
}: VideoAreaProps) {
  const { t } = useTranslation('cameras');
  const { state, isRetrying, reportStatus, retryWithFreshUrl } = useVideoState(camera, playback);
  const [isMuted, setIsMuted] = useState(true);
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const isStreaming = state === 'loading' || state === 'ready';

  const liveBadge = state === 'ready' && playback.isLive && !playback.isPaused && (
    <LiveBadge label={t('player.live')} />
  );
  const buttons = (
    <>
      {isStreaming && (
        <IconButton
          icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          variant="overlay"
          aria-label={t('controls.sound')}
          isChecked={!isMuted}
          onPress={() => setIsMuted(!isMuted)}
        />
      )}
      <IconButton
        icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
        variant="overlay"
        aria-label={t(isFullScreen ? 'controls.exitFullScreen' : 'controls.enterFullScreen')}
        onPress={onToggleFullScreen}
      />
    </>
  );

  return (
    <View style={[styles.area, isFullScreen ? styles.fullScreenArea : styles.inlineArea]}>
      {/* It stays mounted, or every seek would load and blur it again. */}
      <Image
        source={camera.snapshotUrl}
        cachePolicy="memory"
        blurRadius={16}
        style={[styles.poster, state === 'ready' && styles.hiddenPoster]}
      />
      <ZoomableView onTap={() => setAreControlsHidden(isFullScreen && !areControlsHidden)}>
        {isStreaming && (
          <VideoStream
            camera={camera}
            playback={playback}
            isMuted={isMuted}
            onStatusChange={reportStatus}
          />
        )}
      </ZoomableView>
      {state === 'loading' && <Spinner size="large" color="textPrimary" />}
      {!isStreaming && state !== 'suspended' && (
        <VideoMessage problem={state} isRetrying={isRetrying} onRetry={retryWithFreshUrl} />
      )}
      {isFullScreen && !(isStreaming && areControlsHidden) && (
        <FullScreenControls title={camera.name} playback={playback} viewport={viewport}>
          {liveBadge}
          {buttons}
        </FullScreenControls>
      )}
      {!isFullScreen && isStreaming && (
        <>
          <View style={styles.inlineBadge}>{liveBadge}</View>
          <View style={styles.inlineButtons}>{buttons}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'center', overflow: 'hidden', backgroundColor: mediaColors.background },
  inlineArea: { width: '100%', aspectRatio: 16 / 9 },
  fullScreenArea: { flex: 1 },
  poster: { ...StyleSheet.absoluteFill, opacity: 0.5 },
  hiddenPoster: { opacity: 0 },
  inlineBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  inlineButtons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
