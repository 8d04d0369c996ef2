import { Card, spacing } from '@kalitka/ui';
import { StyleSheet, View } from 'react-native';
import { JumpToTimeButton } from './jump-to-time-button';
import { PlayheadClock } from './playhead-clock';
import { Timeline, type TimelineProps } from './timeline';
import { RateControl, TransportControls } from './transport-controls';

export function TimelineCard({ playback, viewport }: TimelineProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <JumpToTimeButton playback={playback} />
        <PlayheadClock playhead={playback.playhead} />
        <RateControl playback={playback} />
      </View>
      <Timeline playback={playback} viewport={viewport} />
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
    paddingHorizontal: spacing.lg,
  },
  transportRow: { marginTop: spacing.sm },
});
