from uuid import uuid4

import pytest

from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from kalitka.door_log.tasks import apply_retention
from kalitka.integrations.operator.events import DoorOpened
from tests.support.doors import open_door
from tests.support.responses import list_values


def list_fields(client, *fields):
    return [tuple(entry[field] for field in fields) for entry in client.list_items("/door-log")]


@pytest.fixture
def face_event(face, simulator, contract):
    return DoorOpened(
        occurred_at=get_current_time(),
        door_id=contract.door_ids["entrance"],
        method="face",
        credential_id=simulator.list_faces()[0].credential_id,
    )


def test_app_opening_is_logged_with_its_door(holder_client, door):
    open_door(holder_client, door)

    assert list_fields(holder_client, "method", "doorName", "result", "isCurrentUser") == [
        ("app", "Entrance 2", "opened", True)
    ]


def test_call_opening_is_logged_with_its_member(holder_client, member_client, family_call):
    member_client.patch("/me", json={"name": "Mikhail"})

    member_client.post(f"{family_call.url}/open")

    assert list_fields(holder_client, "method", "userName", "isCurrentUser") == [
        ("call", "Mikhail", False)
    ]


def test_face_entry_is_logged_with_its_member(
    holder_client, member_client, member_face, simulator, contract
):
    simulator.scan_face(contract.contract_no)

    assert list_fields(holder_client, "method", "userPhone") == [("face", member_client.phone)]


def test_code_entry_is_logged_with_its_guest(holder_client, guest_pass, simulator, contract):
    simulator.enter_code(contract.contract_no, guest_pass["code"], "gate")

    assert list_fields(holder_client, "method", "guestName", "doorName") == [
        ("guest", "Weekend guests", "Yard gate")
    ]


def test_failed_command_is_logged_with_its_result(holder_client, door, simulator, contract):
    simulator.set_door_status(contract.contract_no, online=False)

    open_door(holder_client, door)

    assert list_values(holder_client, "/door-log", "result") == ["unreachable"]


def test_member_sees_only_their_own_openings(
    holder_client, member_client, door, guest_pass, simulator, contract
):
    open_door(holder_client, door)
    open_door(member_client, door)
    simulator.enter_code(contract.contract_no, guest_pass["code"])

    assert list_values(member_client, "/door-log", "userPhone") == [member_client.phone]


def test_neighbour_does_not_see_openings_of_the_shared_door(holder_client, neighbour_client, door):
    open_door(holder_client, door)

    assert neighbour_client.list_items("/door-log") == []


def test_log_pages_newest_first(holder_client, address):
    for door in address["doors"]:
        open_door(holder_client, door)

    cursor = holder_client.get("/door-log?limit=2").json["nextCursor"]

    assert list_values(holder_client, "/door-log", "doorName", cursor=cursor) == ["Entrance 2"]


def test_panel_entry_refreshes_the_log(holder_client, face, socket_events, simulator, contract):
    simulator.scan_face(contract.contract_no)

    assert socket_events.list_changed_resources(holder_client) == ["doors"]


def test_repeated_panel_event_is_logged_once(holder_client, face_event, simulator, contract):
    simulator.send_event(contract.operator, face_event)
    simulator.send_event(contract.operator, face_event)

    assert len(holder_client.list_items("/door-log")) == 1


def test_unknown_credential_is_ignored(holder_client, face_event, simulator, contract):
    face_event.credential_id = uuid4()

    assert simulator.send_event(contract.operator, face_event).status == 204
    assert holder_client.list_items("/door-log") == []


def test_other_operator_cannot_log_an_entry(holder_client, stranger_client, face_event, simulator):
    other_contract = simulator.create_contract(OperatorId.OP_B)
    stranger_client.link_contract(other_contract)
    face_event.door_id = other_contract.door_ids["entrance"]

    simulator.send_event(OperatorId.OP_B, face_event)

    assert holder_client.list_items("/door-log") == []


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (91, 0)])
def test_opening_is_kept_for_ninety_days(
    holder_client, door, advance_clock, elapsed_days, expected_count
):
    open_door(holder_client, door)
    advance_clock(days=elapsed_days)

    apply_retention()

    assert len(holder_client.list_items("/door-log")) == expected_count
