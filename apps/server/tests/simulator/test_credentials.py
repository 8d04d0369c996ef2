from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from kalitka.integrations.operator.schemas import OperatorCredential

CREDENTIAL_ID = uuid4()
CODE = "481516"
WINDOW_START = datetime(2027, 1, 9, 12, tzinfo=UTC)
WINDOW_END = WINDOW_START + timedelta(hours=1)
ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
def put_credential(operator_client, contract):
    defaults = {
        "id": CREDENTIAL_ID,
        "version": 1,
        "kind": "code",
        "value": CODE,
        "door_ids": [contract.door_ids["entrance"], contract.door_ids["barrier"]],
    }
    return lambda **fields: operator_client.put_credential(OperatorCredential(**defaults | fields))


def test_code_opens_its_door(simulator, contract, put_credential):
    put_credential()

    assert simulator.enter_code(contract.contract_no, CODE)


def test_code_entry_reports_its_credential(simulator, contract, put_credential, webhook_stub):
    put_credential()

    simulator.enter_code(contract.contract_no, CODE)

    assert [event.credential_id for event in webhook_stub.events] == [CREDENTIAL_ID]


def test_wrong_code_opens_nothing(simulator, contract, put_credential):
    put_credential()

    assert not simulator.enter_code(contract.contract_no, "000000")


def test_code_does_not_open_another_door(simulator, contract, put_credential):
    put_credential()

    assert not simulator.enter_code(contract.contract_no, CODE, door="gate")


def test_deleted_code_stops_opening(simulator, operator_client, contract, put_credential):
    put_credential()

    operator_client.delete_credential(CREDENTIAL_ID, version=2)

    assert not simulator.enter_code(contract.contract_no, CODE)


def test_delayed_put_does_not_restore_a_deleted_credential(
    simulator, operator_client, put_credential
):
    operator_client.delete_credential(CREDENTIAL_ID, version=2)

    put_credential(version=1)

    assert simulator.list_credentials() == []


def test_delayed_delete_keeps_a_newer_version(simulator, operator_client, put_credential):
    put_credential(version=3)

    operator_client.delete_credential(CREDENTIAL_ID, version=2)

    assert [credential.version for credential in simulator.list_credentials()] == [3]


@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [
        (WINDOW_START - ONE_SECOND, False),
        (WINDOW_START, True),
        (WINDOW_END - ONE_SECOND, True),
        (WINDOW_END, False),
    ],
)
def test_plate_opens_only_inside_its_window(
    simulator, contract, put_credential, occurred_at, expected
):
    put_credential(kind="plate", value="А123ВС77", valid_from=WINDOW_START, valid_to=WINDOW_END)

    opened = simulator.scan_plate(contract.contract_no, "А123ВС77", occurred_at=occurred_at)

    assert opened is expected


def test_latin_plate_matches_a_cyrillic_credential(simulator, contract, put_credential):
    put_credential(kind="plate", value="А123ВС77")

    assert simulator.scan_plate(contract.contract_no, "a 123 bc 77")


def test_emergency_vehicle_needs_no_plate(simulator, contract):
    assert simulator.scan_plate(contract.contract_no, None, is_emergency_vehicle=True)


def test_denied_vehicle_is_reported(simulator, contract, webhook_stub):
    simulator.scan_plate(contract.contract_no, "B-XY 1234")

    assert [(event.plate, event.opened) for event in webhook_stub.events] == [("B-XY 1234", False)]
