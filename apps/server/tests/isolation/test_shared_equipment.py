"""What one household or user does with a shared door or camera must not affect another."""

from datetime import timedelta

from kalitka.core.clock import get_current_time
from kalitka.integrations.operator.events import CallStarted
from tests.support.access import invite_member
from tests.support.actors import RESIDENTS, Actor
from tests.support.cameras import FLOOR_CAMERA_KEY
from tests.support.webhooks import build_event, post_webhook, sign_event


def test_two_users_with_the_same_idempotency_key_both_open_the_door(household):
    url = f"/doors/{household.values['door_id']}/open?addressId={household.values['address_id']}"

    opening_ids = {
        household.clients[actor].post(url, headers={"Idempotency-Key": "same"}).json["id"]
        for actor in RESIDENTS
    }

    assert len(opening_ids) == 2


def test_link_by_a_neighbour_without_the_door_keeps_the_cameras_door(
    holder_client, door, stranger_client, neighbour_contract, operator_client, monkeypatch
):
    contract = operator_client.get_contract(neighbour_contract.contract_no)
    contract.addresses[0].doors = []
    monkeypatch.setattr(operator_client, "verify_contract", lambda *_args, **_kwargs: contract)

    stranger_client.link_contract(neighbour_contract)

    assert door["id"] in [camera["doorId"] for camera in holder_client.list_items("/cameras")]


def test_delayed_call_to_the_previous_owner_is_hidden(household, simulator, anonymous_client):
    occurred_at = get_current_time() - timedelta(seconds=1)
    event = build_event(household, CallStarted, occurred_at=occurred_at)
    new_owner = household.clients[Actor.STRANGER]
    new_owner.link_contract(simulator.change_owner(household.contract.contract_no))

    post_webhook(anonymous_client, sign_event(event))

    assert new_owner.list_items("/calls") == []


def test_camera_alert_names_an_address_at_which_the_user_sees_the_camera(
    household, simulator, push_sender, advance_clock
):
    holder, neighbour = household.clients[Actor.HOLDER], household.clients[Actor.NEIGHBOUR]
    [own_address] = neighbour.list_items("/addresses")
    invite_member(holder, holder.list_items("/addresses")[0], neighbour.phone)
    household.send_request("PATCH /cameras/{floor_camera_id}", Actor.NEIGHBOUR)
    advance_clock(minutes=1)

    simulator.detect_camera_event(household.contract.contract_no, FLOOR_CAMERA_KEY)

    assert push_sender.alerts[-1].data["addressId"] == own_address["id"]
