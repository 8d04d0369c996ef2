"""Past instants for seeded history. Each one has a recording, so "Go to archive" plays it."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.simulator.buildings import TIME_ZONE
from dev.simulator.media.archive import GAP_DURATION, is_in_archive_gap
from kalitka.core.clock import get_current_time


def get_recent_instant(minutes_ago: int) -> datetime:
    return _avoid_archive_gap(get_current_time() - timedelta(minutes=minutes_ago))


def get_past_instant(days_ago: int, local_time: str) -> datetime:
    """`local_time` is HH:MM in the demo buildings' time zone."""
    zone = ZoneInfo(TIME_ZONE)
    day = get_current_time().astimezone(zone).date() - timedelta(days=days_ago)
    return _avoid_archive_gap(datetime.combine(day, time.fromisoformat(local_time), zone))


def _avoid_archive_gap(instant: datetime) -> datetime:
    return instant - GAP_DURATION if is_in_archive_gap(instant) else instant
