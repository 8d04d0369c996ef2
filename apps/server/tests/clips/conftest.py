from functools import partial
from unittest.mock import patch

import pytest

from kalitka.clips.processing import process_export
from tests.support.cameras import run_export


@pytest.fixture
def export_range(holder_client, personal_camera, archive_directory, s3_bucket):
    """Export a range of the personal camera, as the holder."""
    return partial(run_export, holder_client, personal_camera)


@pytest.fixture
def queued_export(record_video, export_range, past_minute):
    """An export whose task no worker has received."""
    record_video(past_minute, 5)
    with patch.object(process_export, "apply_async"):
        return export_range(past_minute, 5)


@pytest.fixture
def ready_export(record_video, export_range, past_minute):
    record_video(past_minute, 5)
    return export_range(past_minute, 5)
