from unittest.mock import patch

import pytest

from kalitka.clips.processing import process_export
from kalitka.core.settings import OperatorId
from tests.support.cameras import FLOOR_CAMERA_KEY, post_export


@pytest.mark.parametrize("path", ["/cameras", "/events", "/exports"])
def test_query_count_does_not_grow_with_the_list(
    holder_client, simulator, floor_camera, detect_event, past_minute, count_queries, path
):
    initial_count = count_queries(lambda: holder_client.list_items(path))
    holder_client.link_contract(simulator.create_contract(OperatorId.OP_B))
    detect_event()
    detect_event(FLOOR_CAMERA_KEY)
    with patch.object(process_export, "apply_async"):
        post_export(holder_client, floor_camera, past_minute, 60)

    assert count_queries(lambda: holder_client.list_items(path)) == initial_count > 0
