import pytest
from prometheus_client import REGISTRY

from kalitka.integrations.operator.schemas import IceServer

TURN_SERVER = {"urls": ["turn:127.0.0.1"], "username": "panel", "credential": "secret"}


def test_call_rings_on_every_phone_of_the_address(
    holder_client, holder_tablet_client, member_client, start_call, list_call_events
):
    call = start_call()

    for client in (holder_client, holder_tablet_client, member_client):
        [event] = list_call_events(client)
        assert (event["id"], event["state"], event["isRinging"]) == (call.id, "ringing", True)


def test_call_does_not_reach_a_neighbour(neighbour_client, start_call, list_call_events):
    start_call()

    assert list_call_events(neighbour_client) == []


def test_event_equals_the_api_response(holder_client, start_call, list_call_events):
    call = start_call()

    assert list_call_events(holder_client) == [holder_client.get(call.url).json]


def test_call_shows_each_users_own_address_label(holder_client, member_client, address, call):
    member_client.patch(f"/addresses/{address['id']}", json={"label": "Mum"})

    assert member_client.get(call.url).json["addressLabel"] == "Mum"
    assert holder_client.get(call.url).json["addressLabel"] == "Home"


def test_call_carries_the_operators_ice_servers(holder_client, send_call_started):
    send_call_started(ice_servers=[IceServer(**TURN_SERVER)])

    assert holder_client.list_items("/calls/active")[0]["iceServers"] == [TURN_SERVER]


def test_call_does_not_ring_with_the_calls_toggle_off(holder_client, start_call):
    holder_client.patch("/me", json={"notifyCalls": False})

    assert holder_client.get(start_call().url).json["isRinging"] is False


def test_muted_address_is_silent_only_for_that_user(
    holder_client, member_client, address, start_call
):
    holder_client.patch(f"/addresses/{address['id']}", json={"callsMuted": True})

    call = start_call()

    assert holder_client.get(call.url).json["isRinging"] is False
    assert member_client.get(call.url).json["isRinging"] is True


def test_muted_address_does_not_silence_another_address(
    holder_client, address, neighbour_contract, start_call
):
    holder_client.link_contract(neighbour_contract)
    holder_client.patch(f"/addresses/{address['id']}", json={"callsMuted": True})

    call = start_call(contract_no=neighbour_contract.contract_no)

    assert holder_client.get(call.url).json["isRinging"] is True


def test_second_call_does_not_interrupt_the_first(holder_client, answered_call, start_call):
    waiting_call = start_call("gate")

    assert [(call["id"], call["state"]) for call in holder_client.list_items("/calls/active")] == [
        (answered_call.id, "answered"),
        (waiting_call.id, "ringing"),
    ]


@pytest.mark.parametrize("action", ["accept", "open"])
def test_call_taken_by_another_member_is_not_active(
    holder_client, member_client, family_call, action
):
    member_client.post(f"{family_call.url}/{action}")

    assert holder_client.list_items("/calls/active") == []


def test_ring_latency_is_recorded(start_call):
    sample = ("kalitka_ring_latency_seconds_count", {"operator": "opA"})
    initial_count = REGISTRY.get_sample_value(*sample) or 0

    start_call()

    assert REGISTRY.get_sample_value(*sample) == initial_count + 1
