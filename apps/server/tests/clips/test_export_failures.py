from unittest.mock import patch

import pytest
from celery.exceptions import SoftTimeLimitExceeded

from kalitka.clips.processing import LEASE_DURATION, process_export
from kalitka.clips.service import QUEUE_TIMEOUT
from kalitka.clips.tasks import apply_retention, requeue_unclaimed_exports
from kalitka.integrations.mediamtx import MediaMtxClient
from kalitka.integrations.object_storage import ObjectStorage
from tests.support.cameras import add_seconds, fetch_export


def get_outcome(export):
    return export["state"], export["failureReason"]


@pytest.fixture
def interrupted_export(queued_export):
    """An export whose worker exited during the upload."""
    with (
        patch.object(ObjectStorage, "upload_file", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        process_export(queued_export["id"])
    return queued_export


def test_range_without_recording_fails_with_that_reason(export_range, past_minute):
    assert get_outcome(export_range(past_minute, 5)) == ("failed", "no_recording")


def test_retry_replaces_the_failed_export(holder_client, record_video, export_range, past_minute):
    export_range(past_minute, 5)
    record_video(past_minute, 5)

    export_range(past_minute, 5)

    assert [export["state"] for export in holder_client.list_items("/exports")] == ["ready"]


def test_export_fails_while_mediamtx_is_down(export_range, past_minute, disconnect_mediamtx):
    disconnect_mediamtx()

    assert get_outcome(export_range(past_minute, 5)) == ("failed", "archive_unavailable")


def test_export_fails_while_storage_is_down(
    record_video, export_range, past_minute, disconnect_object_storage
):
    record_video(past_minute, 5)

    with disconnect_object_storage():
        assert get_outcome(export_range(past_minute, 5)) == ("failed", "processing_failed")


def test_file_of_the_wrong_duration_never_becomes_ready(
    record_video, export_range, past_minute, monkeypatch
):
    record_video(past_minute, 10)
    download_recording = MediaMtxClient.download_recording

    def download_short_file(client, stream_path, start, end, output_path):
        download_recording(client, stream_path, start, add_seconds(end, -2), output_path)

    monkeypatch.setattr(MediaMtxClient, "download_recording", download_short_file)

    assert get_outcome(export_range(past_minute, 10)) == ("failed", "processing_failed")


def test_export_over_the_task_time_limit_times_out(export_range, past_minute):
    with patch.object(MediaMtxClient, "list_recordings", side_effect=SoftTimeLimitExceeded):
        assert get_outcome(export_range(past_minute, 5)) == ("failed", "timed_out")


def test_export_whose_message_was_lost_is_requeued(holder_client, queued_export):
    requeue_unclaimed_exports()

    assert fetch_export(holder_client, queued_export)["state"] == "ready"


def test_leased_export_is_not_processed_twice(holder_client, interrupted_export):
    process_export(interrupted_export["id"])

    assert fetch_export(holder_client, interrupted_export)["state"] == "queued"


def test_interrupted_export_is_taken_over_after_its_lease(
    holder_client, interrupted_export, advance_clock
):
    advance_clock(seconds=LEASE_DURATION.total_seconds())

    requeue_unclaimed_exports()

    assert fetch_export(holder_client, interrupted_export)["state"] == "ready"


@pytest.fixture
def overdue_export(queued_export, advance_clock):
    advance_clock(seconds=QUEUE_TIMEOUT.total_seconds())
    return queued_export


def test_export_times_out_without_any_worker(holder_client, overdue_export):
    assert get_outcome(fetch_export(holder_client, overdue_export)) == ("failed", "timed_out")


def test_late_worker_leaves_a_timed_out_export_failed(holder_client, overdue_export):
    process_export(overdue_export["id"])

    assert get_outcome(fetch_export(holder_client, overdue_export)) == ("failed", "timed_out")


def test_sweep_announces_the_timeout_once(holder_client, overdue_export, socket_events):
    apply_retention()
    apply_retention()

    assert socket_events.list_changed_resources(holder_client) == ["exports"]
