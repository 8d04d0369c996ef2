import { createThemedStyles, mediaColors, radii, SCREEN_MARGIN, spacing, Text } from '@kalitka/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayheadClock } from '../timeline/playhead-clock';
import { RateControl } from '../timeline/rate-control';
import { Timeline, type TimelineProps } from '../timeline/timeline';
import { TransportControls } from '../timeline/transport-controls';
import { GoLiveButton } from './go-live-button';

interface FullScreenControlsProps extends TimelineProps {
  title: string;
  /** Placed at the end of the top bar. */
  children: ReactNode;
}

export function FullScreenControls({
  title,
  playback,
  viewport,
  children,
}: FullScreenControlsProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right, SCREEN_MARGIN);

  return (
    <>
      <LinearGradient
        colors={[mediaColors.scrim, 'transparent']}
        locations={[0.45, 1]}
        style={[
          styles.topBar,
          { paddingTop: insets.top + spacing.md, paddingHorizontal: sideInset },
        ]}
      >
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        <PlayheadClock playhead={playback.playhead} />
        <View style={styles.topActions}>
          <GoLiveButton playback={playback} />
          {children}
        </View>
      </LinearGradient>
      <View
        style={[
          styles.bottomBar,
          { left: sideInset, right: sideInset, marginBottom: insets.bottom },
        ]}
      >
        <TransportControls playback={playback} markers={viewport.markers} />
        <View style={styles.timeline}>
          <Timeline playback={playback} viewport={viewport} />
        </View>
        <RateControl playback={playback} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  topBar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.xxxl,
  },
  topActions: {
    flex: 1,
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  bottomBar: {
    position: 'absolute',
    bottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  timeline: { flexGrow: 1, flexBasis: 180 },
}));
