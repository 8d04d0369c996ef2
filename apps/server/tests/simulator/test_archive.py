from datetime import UTC, datetime, timedelta

import pytest

from dev.recordings.segments import SEGMENT_DURATION, build_segment_path
from dev.simulator.media.archive import RETENTION, backfill_archive, compact_archive

LIVE_START = datetime(2027, 1, 9, 12, tzinfo=UTC)
LIVE_CONTENT = b"recorded by MediaMTX"


@pytest.fixture
def camera_directory(tmp_path):
    """A backfilled archive followed by two live segments."""
    directory = tmp_path / "landing"
    directory.mkdir()
    for start in (LIVE_START, LIVE_START + SEGMENT_DURATION):
        build_segment_path(directory, start).write_bytes(LIVE_CONTENT)
    backfill_archive(tmp_path, "landing")
    return directory


def test_backfill_covers_the_retention_except_for_a_few_gaps(camera_directory):
    recorded_duration = len(list(camera_directory.iterdir())) * SEGMENT_DURATION

    assert timedelta(hours=1) < RETENTION - recorded_duration < timedelta(hours=3)


def test_compaction_keeps_a_recent_live_segment(camera_directory):
    compact_archive(camera_directory, now=LIVE_START + timedelta(minutes=10))

    assert build_segment_path(camera_directory, LIVE_START).read_bytes() == LIVE_CONTENT


def test_compaction_replaces_an_old_live_segment_with_a_link(camera_directory):
    compact_archive(camera_directory, now=LIVE_START + timedelta(hours=1))

    backfilled_path = build_segment_path(camera_directory, LIVE_START - SEGMENT_DURATION)
    assert build_segment_path(camera_directory, LIVE_START).samefile(backfilled_path)


def test_compaction_deletes_segments_past_the_retention(camera_directory):
    compact_archive(camera_directory, now=LIVE_START + timedelta(hours=1))

    assert not build_segment_path(camera_directory, LIVE_START - RETENTION).exists()
