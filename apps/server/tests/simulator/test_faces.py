from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from kalitka.integrations.operator.errors import OperatorResourceNotFoundError, PanelBusyError
from kalitka.integrations.operator.schemas import JPEG_SIGNATURE, FaceEnrolment, OperatorCredential


def arm_panel(operator_client, contract):
    enrolment = FaceEnrolment(
        credential_id=uuid4(),
        contract_no=contract.contract_no,
        expires_at=datetime.now(UTC) + timedelta(minutes=2),
    )
    operator_client.arm_face_enrolment(contract.door_ids["entrance"], enrolment)
    return enrolment.credential_id


@pytest.fixture
def active_face_id(operator_client, simulator, contract):
    credential_id = arm_panel(operator_client, contract)
    simulator.scan_face(contract.contract_no)
    door_ids = [contract.door_ids["entrance"]]
    operator_client.put_credential(
        OperatorCredential(id=credential_id, version=1, kind="face", door_ids=door_ids)
    )
    return credential_id


def test_armed_panel_enrols_the_next_face(operator_client, simulator, contract, webhook_stub):
    credential_id = arm_panel(operator_client, contract)

    simulator.scan_face(contract.contract_no)

    [event] = webhook_stub.events
    assert (event.type, event.credential_id) == ("face.enrolled", credential_id)


def test_enrolled_face_opens_nothing_without_a_credential(operator_client, simulator, contract):
    arm_panel(operator_client, contract)
    simulator.scan_face(contract.contract_no)

    assert not simulator.scan_face(contract.contract_no)


def test_only_the_enrolled_resident_is_recognised(
    simulator, contract, neighbour_contract, active_face_id
):
    assert simulator.scan_face(contract.contract_no)
    assert not simulator.scan_face(neighbour_contract.contract_no)


def test_enrolled_face_has_a_photo(operator_client, active_face_id):
    assert operator_client.get_face_photo(active_face_id).startswith(JPEG_SIGNATURE)


def test_deleting_the_credential_erases_the_photo(operator_client, active_face_id):
    operator_client.delete_credential(active_face_id, version=2)

    with pytest.raises(OperatorResourceNotFoundError):
        operator_client.get_face_photo(active_face_id)


def test_armed_panel_is_busy_for_a_neighbour(operator_client, contract, neighbour_contract):
    arm_panel(operator_client, contract)

    with pytest.raises(PanelBusyError):
        arm_panel(operator_client, neighbour_contract)


def test_panel_enrols_nobody_after_the_deadline(
    operator_client, simulator, contract, advance_clock
):
    arm_panel(operator_client, contract)
    advance_clock(minutes=2)

    simulator.scan_face(contract.contract_no)

    assert simulator.list_faces() == []


def test_panel_enrols_nobody_after_a_failure(operator_client, simulator, contract, webhook_stub):
    arm_panel(operator_client, contract)
    simulator.fail_enrolment(contract.contract_no)

    simulator.scan_face(contract.contract_no)

    assert [event.type for event in webhook_stub.events] == ["face.enrolment_failed"]


def test_confirmation_after_a_delete_stores_no_face(operator_client, simulator, contract):
    operator_client.delete_credential(arm_panel(operator_client, contract), version=1)

    simulator.confirm_enrolment(contract.contract_no)

    assert simulator.list_faces() == []
