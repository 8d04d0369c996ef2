"""Arithmetic on half-open ranges of instants."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

EPOCH = datetime.fromtimestamp(0, UTC)
SECOND = timedelta(seconds=1)
# MediaMTX reports durations as floats, so a range can end marginally before a whole second.
END_TOLERANCE = timedelta(milliseconds=10)


@dataclass(frozen=True)
class TimeRange:
    start: datetime
    end: datetime

    def __str__(self) -> str:
        return f"{self.start.isoformat()}/{self.end.isoformat()}"

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def contains_range(self, other: "TimeRange") -> bool:
        return self.start <= other.start and other.end <= self.end


def floor_instant(instant: datetime, step: timedelta) -> datetime:
    return instant - (instant - EPOCH) % step


def ceil_instant(instant: datetime, step: timedelta) -> datetime:
    return instant + (EPOCH - instant) % step


def clip_ranges(ranges: Iterable[TimeRange], window: TimeRange) -> list[TimeRange]:
    return _drop_empty_ranges(
        TimeRange(max(item.start, window.start), min(item.end, window.end)) for item in ranges
    )


def shrink_to_whole_seconds(ranges: Iterable[TimeRange]) -> list[TimeRange]:
    return _drop_empty_ranges(
        TimeRange(ceil_instant(item.start, SECOND), floor_instant(item.end + END_TOLERANCE, SECOND))
        for item in ranges
    )


def concatenate_ranges(earlier: list[TimeRange], later: list[TimeRange]) -> list[TimeRange]:
    """Concatenate the listings of two adjacent windows, rejoining a range that their boundary cut.

    Other touching ranges stay apart, because MediaMTX cannot serve them as one file.
    """
    if earlier and later and earlier[-1].end == later[0].start:
        return [*earlier[:-1], TimeRange(earlier[-1].start, later[0].end), *later[1:]]
    return [*earlier, *later]


def sum_durations(ranges: Iterable[TimeRange]) -> timedelta:
    return sum((item.duration for item in ranges), timedelta())


def _drop_empty_ranges(ranges: Iterable[TimeRange]) -> list[TimeRange]:
    return [item for item in ranges if item.start < item.end]
