from unittest.mock import Mock, patch

import pytest
from sqlalchemy import Engine, event

from kalitka.clips.tasks import process_export
from kalitka.core.settings import OperatorId
from tests.support.cameras import FLOOR_CAMERA_KEY, post_export


def count_queries(client, path):
    listener = Mock()
    event.listen(Engine, "after_cursor_execute", listener)
    try:
        client.list_items(path)
    finally:
        event.remove(Engine, "after_cursor_execute", listener)
    return listener.call_count


@pytest.mark.parametrize("path", ["/cameras", "/events", "/exports"])
def test_query_count_does_not_grow_with_the_list(
    holder_client, simulator, floor_camera, detect_event, past_minute, path
):
    initial_count = count_queries(holder_client, path)
    holder_client.link_contract(simulator.create_contract(OperatorId.OP_B))
    detect_event()
    detect_event(FLOOR_CAMERA_KEY)
    with patch.object(process_export, "delay"):
        post_export(holder_client, floor_camera, past_minute, 60)

    assert count_queries(holder_client, path) == initial_count > 0
