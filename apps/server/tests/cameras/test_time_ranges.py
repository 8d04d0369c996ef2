from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from kalitka.cameras.time_ranges import (
    END_TOLERANCE,
    SECOND,
    TimeRange,
    ceil_instant,
    clip_ranges,
    concatenate_ranges,
    floor_instant,
    shrink_to_whole_seconds,
    sum_durations,
)

DAY = TimeRange(datetime(2026, 3, 29, tzinfo=UTC), datetime(2026, 3, 30, tzinfo=UTC))

instants = st.timedeltas(timedelta(), DAY.duration).map(lambda offset: DAY.start + offset)
steps = st.sampled_from([SECOND, timedelta(minutes=1), timedelta(hours=1)])
windows = st.sets(instants, min_size=2, max_size=2).map(lambda pair: TimeRange(*sorted(pair)))


@st.composite
def disjoint_ranges(draw):
    boundaries = sorted(draw(st.sets(instants, max_size=20)))
    return [TimeRange(*pair) for pair in zip(boundaries[::2], boundaries[1::2], strict=False)]


def is_covered(ranges, instant):
    return any(item.start <= instant < item.end for item in ranges)


@given(instants, steps)
def test_floor_instant_returns_latest_multiple_not_after_instant(instant, step):
    result = floor_instant(instant, step)

    assert result <= instant < result + step
    assert result.timestamp() % step.total_seconds() == 0


@given(instants, steps)
def test_ceil_instant_returns_earliest_multiple_not_before_instant(instant, step):
    result = ceil_instant(instant, step)

    assert result - step < instant <= result
    assert result.timestamp() % step.total_seconds() == 0


@given(disjoint_ranges(), windows, instants)
def test_clipped_ranges_cover_the_intersection(ranges, window, instant):
    expected = is_covered(ranges, instant) and is_covered([window], instant)

    assert is_covered(clip_ranges(ranges, window), instant) == expected


@given(disjoint_ranges(), windows)
def test_clipped_ranges_are_not_empty(ranges, window):
    assert all(item.start < item.end for item in clip_ranges(ranges, window))


@given(disjoint_ranges())
def test_shrunk_ranges_have_whole_second_boundaries(ranges):
    for item in shrink_to_whole_seconds(ranges):
        assert item.start.microsecond == item.end.microsecond == 0


@given(disjoint_ranges())
def test_shrunk_ranges_stay_inside_a_recording(ranges):
    for item in shrink_to_whole_seconds(ranges):
        required = TimeRange(item.start, item.end - END_TOLERANCE)
        assert any(recording.contains_range(required) for recording in ranges)


@given(disjoint_ranges())
def test_shrinking_loses_at_most_two_seconds_per_range(ranges):
    lost_duration = sum_durations(ranges) - sum_durations(shrink_to_whole_seconds(ranges))

    assert lost_duration <= 2 * SECOND * len(ranges)


@given(disjoint_ranges(), instants)
def test_concatenation_undoes_a_split_at_any_instant(ranges, boundary):
    earlier = clip_ranges(ranges, TimeRange(DAY.start, boundary))
    later = clip_ranges(ranges, TimeRange(boundary, DAY.end))

    assert concatenate_ranges(earlier, later) == ranges
