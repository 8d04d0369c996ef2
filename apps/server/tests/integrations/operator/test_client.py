"""The client's handling of faulty replies. tests/simulator covers the operations themselves."""

import itertools
import socket
from contextlib import ExitStack, closing
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from flask import Flask, Response

from dev.ports import LOOPBACK_HOST, allocate_port
from dev.simulator.app import serve_in_thread
from dev.simulator.settings import build_operator_settings
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.errors import OperatorReplyError, OperatorUnavailableError


def create_client(url):
    return closing(OperatorClient(build_operator_settings(OperatorId.OP_A, url)))


def open_door(client):
    client.open_door("door-1", command_id=uuid4(), expires_at=datetime.now(UTC))


@pytest.fixture
def connect_to_stub():
    """Return a client of an operator that gives `response` to any request."""
    with ExitStack() as stack:

        def connect(response):
            stub_app = Flask(__name__)
            stub_app.before_request(lambda: response)
            url = stack.enter_context(serve_in_thread(stub_app))
            return stack.enter_context(create_client(url))

        yield connect


def test_refused_connection_means_that_the_request_had_no_effect():
    with (
        create_client(f"http://{LOOPBACK_HOST}:{allocate_port()}") as client,
        pytest.raises(OperatorUnavailableError),
    ):
        open_door(client)


def test_missing_reply_times_out_with_an_unknown_effect():
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        create_client(f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}") as client,
        pytest.raises(OperatorReplyError, match="ReadTimeout"),
    ):
        client.get_contract("100001")


@pytest.mark.parametrize("status", [200, 302, 500, 502])
def test_html_page_does_not_confirm_a_command(connect_to_stub, status):
    client = connect_to_stub(Response("<html>Maintenance</html>", status))

    with pytest.raises(OperatorReplyError):
        open_door(client)


def test_404_without_an_error_code_does_not_mean_a_terminated_contract(connect_to_stub):
    client = connect_to_stub(Response("<html>Not found</html>", 404))

    with pytest.raises(OperatorReplyError):
        client.get_contract("100001")


def test_incomplete_contract_is_a_reply_error(connect_to_stub):
    client = connect_to_stub({"contractNo": "100001"})

    with pytest.raises(OperatorReplyError, match="not a valid Contract"):
        client.get_contract("100001")


def test_snapshot_that_is_not_a_jpeg_is_a_reply_error(connect_to_stub):
    client = connect_to_stub(Response("<svg></svg>", mimetype="image/jpeg"))

    with pytest.raises(OperatorReplyError, match="JPEG signature"):
        client.get_camera_snapshot("camera-1")


def test_endless_reply_is_abandoned_at_the_size_limit(connect_to_stub):
    client = connect_to_stub(Response(itertools.repeat(bytes(65_536))))

    with pytest.raises(OperatorReplyError, match="exceeds"):
        client.get_contract("100001")
