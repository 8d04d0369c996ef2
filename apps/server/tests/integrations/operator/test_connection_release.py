"""A hanging operator cannot exhaust the database pool, because no caller holds a connection."""

from functools import partial

import flask
import pytest

from kalitka.core.database import db
from tests.support.access import post_face, post_pass
from tests.support.devices import build_link_body
from tests.support.doors import open_door
from tests.support.sdp import VIDEO_OFFER


@pytest.fixture
def operator_requests(holder_client, contract, address, door, call, personal_camera, simulator):
    """Each kind of request that waits for the operator, in an order that keeps each valid."""
    get, post = holder_client.get, holder_client.post
    return {
        "call_video": partial(post, f"{call.url}/video", json=VIDEO_OFFER),
        "call_snapshot": lambda: get(get(call.url).json["liveSnapshotUrl"]),
        "call_open_and_hang_up": partial(post, f"{call.url}/open"),
        "open": partial(open_door, holder_client, door),
        "camera_snapshot": partial(get, personal_camera["snapshotUrl"]),
        "credential": partial(post_pass, holder_client, address),
        "face": partial(post_face, holder_client, door),
        "link_code": partial(post, "/accounts/link-code", json=build_link_body(contract)),
        "link": partial(post, "/accounts/link", json=build_link_body(contract)),
        "contract_change": partial(simulator.change_owner, contract.contract_no),
    }


@pytest.fixture
def record_connection_counts(app):
    """Run `send_request`, and count the connections in use whenever the operator is called."""
    with app.app_context():
        pool = db.engine.pool

    def run_request(send_request):
        connection_counts = set()

        def record_count(_app):
            if flask.request.path.startswith("/operators/"):
                connection_counts.add(pool.checkedout())

        with flask.request_started.connected_to(record_count):
            send_request()
        return connection_counts

    return run_request


def test_operator_is_called_without_a_database_connection(
    operator_requests, record_connection_counts
):
    counts = {name: record_connection_counts(send) for name, send in operator_requests.items()}

    assert counts == {name: {0} for name in operator_requests}
