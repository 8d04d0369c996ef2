import { createThemedStyles, radii, Text, useTheme } from '@kalitka/ui';
import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useDateFormat } from '@/i18n/use-date-format';
import { type Marker, selectVisibleMarkers } from '../archive/markers';
import { clipRanges, type TimeRange, type UnixTime } from '../archive/unix-time';
import { EVENT_TONES } from '../events/event-types';
import { listTicks, type RulerWindow } from './ruler-window';

export const RULER_HEIGHT = 72;
export const TRACK_TOP = 16;
export const TRACK_HEIGHT = 32;
const MARKER_SIZE = 8;
const LABEL_WIDTH = 64;
const MAX_MARKER_COUNT_PER_LABEL = 16;

interface RulerProps {
  rulerWindow: RulerWindow;
  ranges: TimeRange[];
  markers: Marker[];
  playhead: SharedValue<UnixTime>;
  secondsPerPoint: SharedValue<number>;
}

function toPercent({ start, end }: RulerWindow, seconds: number) {
  return `${(100 * seconds) / (end - start)}%` as const;
}

function getOffset(rulerWindow: RulerWindow, time: UnixTime) {
  return { left: toPercent(rulerWindow, time - rulerWindow.start) };
}

/**
 * Children are positioned in percent. A drag therefore changes one transform, and a pinch one
 * width, without a render and without distorting the labels.
 */
export const Ruler = memo(function Ruler(props: RulerProps) {
  const { rulerWindow, ranges, markers, playhead, secondsPerPoint } = props;
  const { start, end, labelSeconds } = rulerWindow;
  const styles = useStyles();
  const { colors } = useTheme();

  const zoomStyle = useAnimatedStyle(() => ({ width: (end - start) / secondsPerPoint.get() }));
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (start - playhead.get()) / secondsPerPoint.get() }],
  }));

  const markerSpacingSeconds = labelSeconds / MAX_MARKER_COUNT_PER_LABEL;

  return (
    <Animated.View style={[styles.ruler, zoomStyle, scrollStyle]}>
      {clipRanges(ranges, rulerWindow).map((range) => (
        <View
          key={range.start}
          testID="recorded-range"
          style={[
            styles.range,
            getOffset(rulerWindow, range.start),
            { width: toPercent(rulerWindow, range.end - range.start) },
          ]}
        />
      ))}
      <Ticks rulerWindow={rulerWindow} />
      {selectVisibleMarkers(markers, rulerWindow, markerSpacingSeconds).map(
        ({ id, type, time }) => (
          <View
            key={id}
            testID="event-marker"
            style={[
              styles.marker,
              getOffset(rulerWindow, time),
              { backgroundColor: colors[EVENT_TONES[type]] },
            ]}
          />
        ),
      )}
    </Animated.View>
  );
});

/** Memoised, because the markers of a window arrive after its first render. */
const Ticks = memo(function Ticks({ rulerWindow }: { rulerWindow: RulerWindow }) {
  const styles = useStyles();
  const ticks = listTicks(rulerWindow);
  return (
    <>
      {ticks.map(({ time, hasLabel }) => (
        <View
          key={time}
          style={[styles.tick, hasLabel && styles.labelledTick, getOffset(rulerWindow, time)]}
        />
      ))}
      {ticks
        .filter(({ hasLabel }) => hasLabel)
        .map(({ time }) => (
          <View key={time} style={[styles.label, getOffset(rulerWindow, time)]}>
            <TickLabel time={time} />
          </View>
        ))}
    </>
  );
});

function TickLabel({ time }: { time: UnixTime }) {
  const { formatTime, formatShortDay } = useDateFormat();
  const date = dayjs.unix(time);
  const isMidnight = date.isSame(date.startOf('day'));
  return (
    <Text
      variant="caption"
      color={isMidnight ? 'textPrimary' : 'textSecondary'}
      align="center"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {isMidnight ? formatShortDay(date.toDate()) : formatTime(date.toDate())}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ruler: { position: 'absolute', left: '50%', height: RULER_HEIGHT, pointerEvents: 'none' },
  range: {
    position: 'absolute',
    top: TRACK_TOP,
    height: TRACK_HEIGHT,
    backgroundColor: colors.info,
    opacity: 0.22,
  },
  tick: {
    position: 'absolute',
    bottom: RULER_HEIGHT - TRACK_TOP - TRACK_HEIGHT,
    width: 1,
    height: 8,
    backgroundColor: colors.textSecondary,
    opacity: 0.6,
  },
  labelledTick: { height: 18 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  marker: {
    position: 'absolute',
    top: 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.full,
  },
}));
