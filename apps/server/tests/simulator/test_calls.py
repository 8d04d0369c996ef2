from unittest.mock import Mock
from uuid import uuid4

import pytest

from dev.simulator.calls import MAX_CALL_DURATION, end_expired_calls
from dev.simulator.media.connection import STUB_ANSWER_SDP, MediaConnection
from kalitka.integrations.operator.errors import CallGoneError
from kalitka.integrations.operator.events import CallEndReason
from kalitka.integrations.operator.schemas import JPEG_SIGNATURE

PEER_ID = uuid4()
OTHER_PEER_ID = uuid4()


@pytest.fixture
def call_id(simulator, contract):
    return simulator.start_call(contract.contract_no, door="gate").call_id


@pytest.fixture
def close_video(simulator_server):
    """Counts the video connections that the simulator closes."""
    connection = MediaConnection(STUB_ANSWER_SDP, close=Mock())
    simulator_server.runtime.media_connectors = {"video": lambda _offer_sdp: connection}
    return connection.close


@pytest.fixture
def negotiate_video(operator_client, call_id, close_video):
    return lambda peer_id: operator_client.negotiate_call_video(
        call_id, peer_id=peer_id, offer_sdp="v=0"
    )


def test_ring_reports_the_door_and_the_visitor(contract, call_id, webhook_stub):
    [event] = webhook_stub.events

    assert (event.call_id, event.door_id) == (call_id, contract.door_ids["gate"])
    assert event.snapshot.startswith(JPEG_SIGNATURE)


def test_ending_a_call_closes_every_connection(
    operator_client, call_id, negotiate_video, close_video
):
    negotiate_video(PEER_ID)
    negotiate_video(OTHER_PEER_ID)

    operator_client.end_call(call_id)

    assert close_video.call_count == 2


def test_new_offer_replaces_the_phones_connection(negotiate_video, close_video):
    negotiate_video(PEER_ID)
    negotiate_video(PEER_ID)

    assert close_video.call_count == 1


def test_closing_one_phones_media_keeps_the_others(
    operator_client, simulator, call_id, negotiate_video
):
    negotiate_video(PEER_ID)
    negotiate_video(OTHER_PEER_ID)

    operator_client.close_call_media(call_id, peer_id=PEER_ID)

    sessions = simulator.get_call(call_id).media_sessions
    assert [session.peer_id for session in sessions] == [OTHER_PEER_ID]


def test_offer_after_a_hang_up_is_refused(simulator, call_id, negotiate_video):
    simulator.end_call(call_id)

    with pytest.raises(CallGoneError):
        negotiate_video(PEER_ID)


def test_panel_ends_a_call_that_the_server_never_ended(
    simulator_server, call_id, webhook_stub, advance_clock
):
    advance_clock(seconds=MAX_CALL_DURATION.total_seconds())

    with simulator_server.runtime.lock_state() as state:
        end_expired_calls(state)

    assert webhook_stub.events[-1].reason is CallEndReason.TIMED_OUT
