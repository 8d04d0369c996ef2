from datetime import timedelta

import pytest

from dev.recordings.timecode import read_frame_times, write_timecode_recording
from dev.simulator.media.mediamtx import RECORDINGS_DIRECTORY_NAME
from kalitka.core.task_queue import TaskQueue
from tests.support.cameras import fetch_export, get_camera, post_export
from tests.support.deployment import wait_until

CLIP_SECONDS = 5


@pytest.fixture
def request_export(deployment, resident, mediamtx_process, past_minute, tmp_path):
    camera = get_camera(resident.client, group="personal")
    statement = "SELECT stream_path FROM cameras WHERE id = %s"
    [stream_path] = deployment.run_query(statement, camera["id"])
    archive_directory = tmp_path / RECORDINGS_DIRECTORY_NAME / stream_path
    write_timecode_recording(archive_directory, past_minute, CLIP_SECONDS)
    return lambda: post_export(resident.client, camera, past_minute, CLIP_SECONDS).json


def wait_for_outcome(client, export):
    wait_until(lambda: fetch_export(client, export)["state"] != "queued")
    return fetch_export(client, export)


def test_worker_exports_the_requested_range(resident, request_export, past_minute, tmp_path):
    export = wait_for_outcome(resident.client, request_export())

    clip_path = tmp_path / "clip.mp4"
    clip_path.write_bytes(resident.client.get(export["fileUrl"]).data)
    assert abs(read_frame_times(clip_path)[0] - past_minute) < timedelta(seconds=1)


def test_export_of_a_killed_worker_is_finished_by_the_next(deployment, resident, request_export):
    worker = deployment.server.workers[TaskQueue.EXPORTS]

    def list_partial_files():
        return list(worker.directory.glob("kalitka-export-*/*"))

    # The upload blocks, so the worker is certain to be killed inside the export.
    deployment.infrastructure.s3.freeze()
    export = request_export()
    wait_until(list_partial_files)
    worker.kill()
    deployment.run_query("UPDATE clip_exports SET lease_expires_at = now() RETURNING id")

    deployment.restore()

    assert wait_for_outcome(resident.client, export)["state"] == "ready"
    assert list_partial_files() == []
