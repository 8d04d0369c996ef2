import pytest

from tests.support.doors import open_door
from tests.support.responses import list_values


def fetch_call_state(client, call):
    return client.get(call.url).json["state"]


@pytest.mark.parametrize("call_fixture", ["call", "answered_call"])
def test_open_ends_the_call_from_that_door(holder_client, door, request, call_fixture):
    call = request.getfixturevalue(call_fixture)

    open_door(holder_client, door)

    assert fetch_call_state(holder_client, call) == "opened"


def test_open_during_a_call_is_logged_with_the_call_method(holder_client, door, call):
    open_door(holder_client, door)

    assert list_values(holder_client, "/door-log", "method") == ["call"]


def test_open_keeps_a_call_from_another_door(holder_client, barrier, call):
    open_door(holder_client, barrier)

    assert fetch_call_state(holder_client, call) == "ringing"


def test_open_keeps_a_neighbours_call(holder_client, neighbour_client, door, call):
    open_door(neighbour_client, door)

    assert fetch_call_state(holder_client, call) == "ringing"


def test_open_keeps_another_members_conversation(holder_client, member_client, door, answered_call):
    open_door(member_client, door)

    assert holder_client.get(answered_call.url).json["endedAt"] is None


def test_open_leaves_a_timed_out_call_missed(holder_client, door, call, advance_clock):
    advance_clock(seconds=60)

    open_door(holder_client, door)

    assert fetch_call_state(holder_client, call) == "missed"


def test_failed_open_keeps_the_call(holder_client, door, call, contract, simulator):
    simulator.set_door_status(contract.contract_no, online=False)

    open_door(holder_client, door)

    assert fetch_call_state(holder_client, call) == "ringing"
