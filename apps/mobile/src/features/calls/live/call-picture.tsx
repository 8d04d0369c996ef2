import type { Call } from '@kalitka/api-client';
import { Icon, IconButton, LiveBadge, mediaColors, radii, StatusPill, spacing } from '@kalitka/ui';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/platform/adapters';
import type { ContentFit } from '@/platform/web-rtc';
import { useCallVideo } from '../media/use-call-video';
import { PanelSnapshot } from './panel-snapshot';

export function CallPicture({ call, isLive }: { call: Call; isLive: boolean }) {
  const { t } = useTranslation('calls');
  const [isFilled, setIsFilled] = useState(true);
  const contentFit = isFilled ? 'cover' : 'contain';

  if (!isLive) {
    return (
      <View style={[styles.frame, styles.ended]}>
        <VisitorSnapshot call={call} contentFit={contentFit} />
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <PanelVideo call={call} contentFit={contentFit} />
      <IconButton
        icon={isFilled ? 'contract-outline' : 'expand-outline'}
        aria-label={isFilled ? t('picture.fit') : t('picture.fill')}
        variant="overlay"
        onPress={() => setIsFilled(!isFilled)}
        style={styles.fitButton}
      />
    </View>
  );
}

interface PictureLayerProps {
  call: Call;
  contentFit: ContentFit;
}

function PanelVideo({ call, contentFit }: PictureLayerProps) {
  const { t } = useTranslation('calls');
  const { VideoView } = useAdapters().webRtc;
  const { stream, status, handleFirstFrame } = useCallVideo(call);

  return (
    <>
      {stream && (
        <VideoView stream={stream} contentFit={contentFit} onFirstFrame={handleFirstFrame} />
      )}
      {status !== 'live' && <VisitorSnapshot call={call} contentFit={contentFit} />}
      {status === 'unavailable' && call.liveSnapshotUrl !== null && (
        <PanelSnapshot url={call.liveSnapshotUrl} contentFit={contentFit} />
      )}
      <View style={styles.badge}>
        {status === 'live' ? (
          <LiveBadge label={t('picture.live')} />
        ) : (
          <StatusPill label={t(`picture.${status}`)} />
        )}
      </View>
    </>
  );
}

function VisitorSnapshot({ call, contentFit }: PictureLayerProps) {
  const { t } = useTranslation('calls');

  return (
    <View accessible role="img" aria-label={t('picture.snapshot')} style={styles.snapshot}>
      <Icon name="person-outline" size={56} color="textSecondary" />
      <Image source={call.snapshotUrl} contentFit={contentFit} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: mediaColors.background,
  },
  ended: { opacity: 0.5 },
  snapshot: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  fitButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
