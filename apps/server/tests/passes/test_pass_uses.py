import pytest

from kalitka.integrations.operator.schemas import BarrierDirection
from kalitka.integrations.push.sender import AlertMessage
from tests.support.access import GUEST_PLATE, fetch_pass, post_guest_open, revoke_pass
from tests.support.push import list_messages, register_device


@pytest.fixture
def pass_uses(holder_client, guest_pass, anonymous_client, barrier, simulator, contract):
    simulator.scan_plate(contract.contract_no, GUEST_PLATE)
    simulator.enter_code(contract.contract_no, guest_pass["code"])
    post_guest_open(anonymous_client, guest_pass, barrier)
    simulator.scan_plate(contract.contract_no, GUEST_PLATE, direction=BarrierDirection.OUT)
    return holder_client.list_items(f"/passes/{guest_pass['id']}/uses")


def test_uses_merge_doors_and_the_barrier_newest_first(pass_uses):
    assert [(use["kind"], use["doorName"]) for use in pass_uses] == [
        ("drove_out", "Barrier"),
        ("barrier_opened", "Barrier"),
        ("door_opened", "Entrance 2"),
        ("drove_in", "Barrier"),
    ]


def test_pass_summarizes_its_uses(holder_client, guest_pass, pass_uses):
    used_pass = fetch_pass(holder_client, guest_pass)

    assert (used_pass["useCount"], used_pass["lastUsedAt"]) == (4, pass_uses[0]["at"])


def test_failed_open_is_not_a_use(
    holder_client, guest_pass, anonymous_client, door, simulator, contract
):
    simulator.set_door_status(contract.contract_no, online=False)

    post_guest_open(anonymous_client, guest_pass, door)

    assert fetch_pass(holder_client, guest_pass)["useCount"] == 0


def test_denial_is_not_a_use(holder_client, guest_pass, simulator, contract):
    revoke_pass(holder_client, guest_pass)

    simulator.scan_plate(contract.contract_no, GUEST_PLATE)

    assert fetch_pass(holder_client, guest_pass)["useCount"] == 0


def test_use_refreshes_the_holders_passes(
    holder_client, guest_pass, socket_events, simulator, contract
):
    simulator.enter_code(contract.contract_no, guest_pass["code"])

    assert "passes" in socket_events.list_changed_resources(holder_client)


def test_code_entry_alerts_the_holder(holder_client, guest_pass, simulator, contract, push_sender):
    register_device(holder_client)

    simulator.enter_code(contract.contract_no, guest_pass["code"])

    [alert] = push_sender.alerts
    assert (alert.title, alert.body) == ("Your guest has arrived", "Weekend guests · Entrance 2")
    assert alert.data == {
        "type": "guest_arrived",
        "addressId": guest_pass["addressId"],
        "passId": guest_pass["id"],
    }


def test_link_entry_alerts_the_holder(
    holder_client, guest_pass, anonymous_client, door, push_sender
):
    register_device(holder_client)

    post_guest_open(anonymous_client, guest_pass, door)

    assert [alert.data["type"] for alert in push_sender.alerts] == ["guest_arrived"]


def test_arrival_does_not_alert_a_member(
    member_client, guest_pass, simulator, contract, push_sender
):
    register_device(member_client)

    simulator.enter_code(contract.contract_no, guest_pass["code"])

    assert list_messages(push_sender, member_client, AlertMessage) == []


@pytest.mark.parametrize(("interval_minutes", "expected_count"), [(2, 1), (10, 2)])
def test_entries_within_ten_minutes_are_one_arrival(
    holder_client,
    guest_pass,
    simulator,
    contract,
    push_sender,
    advance_clock,
    interval_minutes,
    expected_count,
):
    register_device(holder_client)

    simulator.enter_code(contract.contract_no, guest_pass["code"], "gate")
    advance_clock(minutes=interval_minutes)
    simulator.enter_code(contract.contract_no, guest_pass["code"], "entrance")

    assert len(push_sender.alerts) == expected_count
