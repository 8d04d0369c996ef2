"""Face enrolment and recognition at a panel."""

from datetime import UTC, datetime
from uuid import UUID

from dev.simulator.credentials import (
    disarm_enrolment,
    is_credential_deleted,
    list_valid_credentials,
)
from dev.simulator.doors import open_with_credential
from dev.simulator.equipment import get_online_device
from dev.simulator.errors import SimulatorError
from dev.simulator.media.footage import read_visitor_photo
from dev.simulator.schemas import (
    AccessResult,
    ContractRequest,
    EnrolmentFailureRequest,
    FaceScanRequest,
)
from dev.simulator.state import ContractRecord, EnrolmentRecord, OperatorState, SimulatorState
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import FaceEnrolled, FaceEnrolmentFailed
from kalitka.integrations.operator.schemas import CredentialKind, FaceEnrolment, OperatorErrorCode

RESIDENT_VISITOR_NUMBER = 2


def arm_enrolment(operator: OperatorState, door_id: str, enrolment: FaceEnrolment) -> None:
    door = get_online_device(operator.doors, door_id)
    armed = _find_armed_enrolment(operator, door.id)
    if armed and armed.credential_id != enrolment.credential_id:
        raise SimulatorError(
            OperatorErrorCode.PANEL_BUSY, f"door_id={door.id} is armed until {armed.expires_at}"
        )
    record = EnrolmentRecord(**dict(enrolment), door_id=door.id)
    operator.armed_enrolments_by_door[door.id] = record
    operator.latest_enrolments_by_contract[enrolment.contract_no] = record


def get_face_photo(operator: OperatorState, credential_id: UUID) -> bytes:
    if credential_id not in operator.faces:
        raise SimulatorError(
            OperatorErrorCode.NOT_FOUND, f"credential_id={credential_id} has no face"
        )
    return read_visitor_photo(RESIDENT_VISITOR_NUMBER)


def scan_face(state: SimulatorState, request: FaceScanRequest) -> AccessResult:
    """Capture the face if the panel is armed for this contract; otherwise try to recognise it."""
    contract = state.get_contract(request.contract_no)
    operator = state.operators[contract.operator]
    door = state.get_door(contract, request.door)
    armed = _find_armed_enrolment(operator, door.id)
    if armed and armed.contract_no == contract.contract_no:
        _capture_face(state, contract.operator, armed)
        return AccessResult(opened=False)

    now = datetime.now(UTC)
    for credential in list_valid_credentials(operator, CredentialKind.FACE, door.id, now):
        face = operator.faces.get(credential.id)
        is_selected = request.credential_id in (None, credential.id)
        if face and face.contract_no == contract.contract_no and is_selected:
            return open_with_credential(state, contract.operator, door.id, credential)
    return AccessResult(opened=False)


def confirm_enrolment(state: SimulatorState, request: ContractRequest) -> None:
    """Confirm the contract's latest enrolment, even after its deadline or its deletion."""
    contract = state.get_contract(request.contract_no)
    _capture_face(state, contract.operator, _get_latest_enrolment(state, contract))


def fail_enrolment(state: SimulatorState, request: EnrolmentFailureRequest) -> None:
    contract = state.get_contract(request.contract_no)
    enrolment = _get_latest_enrolment(state, contract)
    disarm_enrolment(state.operators[contract.operator], enrolment.credential_id)
    event = FaceEnrolmentFailed(
        occurred_at=datetime.now(UTC),
        credential_id=enrolment.credential_id,
        door_id=enrolment.door_id,
        reason=request.reason,
    )
    state.queue_event(contract.operator, event)


def _capture_face(state: SimulatorState, operator: OperatorId, enrolment: EnrolmentRecord) -> None:
    operator_state = state.operators[operator]
    disarm_enrolment(operator_state, enrolment.credential_id)
    if not is_credential_deleted(operator_state, enrolment.credential_id):
        operator_state.faces[enrolment.credential_id] = enrolment
    event = FaceEnrolled(
        occurred_at=datetime.now(UTC),
        credential_id=enrolment.credential_id,
        door_id=enrolment.door_id,
    )
    state.queue_event(operator, event)


def _find_armed_enrolment(operator: OperatorState, door_id: str) -> EnrolmentRecord | None:
    enrolment = operator.armed_enrolments_by_door.get(door_id)
    return enrolment if enrolment and datetime.now(UTC) < enrolment.expires_at else None


def _get_latest_enrolment(state: SimulatorState, contract: ContractRecord) -> EnrolmentRecord:
    enrolments = state.operators[contract.operator].latest_enrolments_by_contract
    if contract.contract_no not in enrolments:
        raise SimulatorError(
            OperatorErrorCode.NOT_FOUND, f"contract_no={contract.contract_no} has no enrolment"
        )
    return enrolments[contract.contract_no]
