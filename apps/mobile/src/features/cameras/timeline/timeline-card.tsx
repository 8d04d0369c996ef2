import { Card, spacing, useTheme } from '@kalitka/ui';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { JumpToTimeButton } from './jump-to-time-button';
import { PlayheadClock } from './playhead-clock';
import { RateControl } from './rate-control';
import { Timeline, type TimelineProps } from './timeline';
import { TransportControls } from './transport-controls';

export function TimelineCard({ playback, viewport }: TimelineProps) {
  const { surface } = useTheme().colors;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <JumpToTimeButton playback={playback} />
        <PlayheadClock playhead={playback.playhead} />
        <RateControl playback={playback} />
      </View>
      <View>
        <Timeline playback={playback} viewport={viewport} />
        {/* Fades both edges, where a cut-off 23:30 would read as 3:30. */}
        <LinearGradient
          colors={[surface, `${surface}00`, `${surface}00`, surface]}
          locations={[0, 0.1, 0.9, 1]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.edgeFade}
        />
      </View>
      <View style={[styles.row, styles.transportRow]}>
        <TransportControls playback={playback} markers={viewport.markers} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  edgeFade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  transportRow: { marginTop: spacing.sm },
});
