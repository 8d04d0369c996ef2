import { createThemedStyles, radii } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDateFormat } from '@/i18n/use-date-format';
import { toDate } from '../archive/unix-time';
import type { Playback } from '../player/use-playback';
import { RULER_HEIGHT, Ruler, TRACK_HEIGHT, TRACK_TOP } from './ruler';
import { usePlayheadTime } from './use-playhead-time';
import { useTimelineGesture } from './use-timeline-gesture';
import type { TimelineViewport } from './use-timeline-viewport';

const PLAYHEAD_WIDTH = 3;
const PLAYHEAD_OVERHANG = 4;
const SCREEN_READER_STEP_SECONDS = 60;

export interface TimelineProps {
  playback: Playback;
  viewport: TimelineViewport;
}

export function Timeline({ playback, viewport }: TimelineProps) {
  const { t } = useTranslation('cameras');
  const { formatDay, formatTimeWithSeconds } = useDateFormat();
  const styles = useStyles();
  const { playhead, ranges } = playback;
  const playheadDate = toDate(usePlayheadTime(playback));
  const gesture = useTimelineGesture({
    playhead,
    secondsPerPoint: viewport.secondsPerPoint,
    minTime: playback.minTime,
    onScrubStart: playback.startScrubbing,
    onSeek: playback.seekTo,
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'increment') playback.skipForward(SCREEN_READER_STEP_SECONDS);
    if (nativeEvent.actionName === 'decrement') playback.skipBackward(SCREEN_READER_STEP_SECONDS);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('timeline.label')}
        aria-valuetext={
          playback.isLive
            ? t('player.live')
            : `${formatDay(playheadDate)}, ${formatTimeWithSeconds(playheadDate)}`
        }
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.timeline}
      >
        {/* The key replaces the children and their animated container in the same commit. */}
        <Ruler
          key={`${viewport.rulerWindow.start}-${viewport.rulerWindow.end}`}
          {...viewport}
          ranges={ranges}
          playhead={playhead}
        />
        <View style={styles.playhead} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { height: RULER_HEIGHT, overflow: 'hidden' },
  playhead: {
    alignSelf: 'center',
    width: PLAYHEAD_WIDTH,
    height: TRACK_HEIGHT + 2 * PLAYHEAD_OVERHANG,
    marginTop: TRACK_TOP - PLAYHEAD_OVERHANG,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
