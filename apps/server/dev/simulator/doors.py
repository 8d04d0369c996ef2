"""Decides whether a command, a door code or a plate opens a door."""

import re
from datetime import UTC, datetime
from uuid import uuid4

from dev.simulator.credentials import list_valid_credentials
from dev.simulator.equipment import get_device
from dev.simulator.errors import SimulatorError
from dev.simulator.schemas import AccessResult, BarrierRequest, DoorCommandRecord, KeypadRequest
from dev.simulator.state import SimulatorState
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import BarrierAccessAttempted, DoorOpened, PanelOpenMethod
from kalitka.integrations.operator.schemas import (
    CredentialKind,
    DoorCommand,
    OperatorCredential,
    OperatorErrorCode,
)

# Recognition compares letter shapes, so the alphabet of a plate is irrelevant.
CYRILLIC_TO_LATIN = str.maketrans("АВЕКМНОРСТУХ", "ABEKMHOPCTYX")


def execute_door_command(
    state: SimulatorState, operator: OperatorId, door_id: str, command: DoorCommand
) -> None:
    door = get_device(state.operators[operator].doors, door_id)
    is_duplicate = any(
        previous.command_id == command.command_id and previous.result == "opened"
        for previous in state.door_commands
    )
    record = DoorCommandRecord(
        command_id=command.command_id,
        operator=operator,
        door_id=door.id,
        door_name=door.name,
        received_at=datetime.now(UTC),
        expires_at=command.expires_at,
        result="opened",
    )
    state.door_commands.append(record)
    if is_duplicate:
        record.result = "duplicate"
    elif command.expires_at <= record.received_at:
        record.result = "expired"
        raise SimulatorError(
            OperatorErrorCode.COMMAND_EXPIRED, f"expires_at={command.expires_at} has passed"
        )
    elif not door.online:
        record.result = "unreachable"
        raise SimulatorError(OperatorErrorCode.DEVICE_UNREACHABLE, f"door_id={door_id} is offline")


def open_with_credential(
    state: SimulatorState, operator: OperatorId, door_id: str, credential: OperatorCredential
) -> AccessResult:
    event = DoorOpened(
        occurred_at=datetime.now(UTC),
        door_id=door_id,
        method=PanelOpenMethod(credential.kind),
        credential_id=credential.id,
    )
    state.queue_event(operator, event)
    return AccessResult(opened=True)


def enter_code(state: SimulatorState, request: KeypadRequest) -> AccessResult:
    contract = state.get_contract(request.contract_no)
    operator = state.operators[contract.operator]
    door = state.get_door(contract, request.door)
    now = datetime.now(UTC)
    for credential in list_valid_credentials(operator, CredentialKind.CODE, door.id, now):
        if credential.value == request.code:
            return open_with_credential(state, contract.operator, door.id, credential)
    return AccessResult(opened=False)


def scan_plate(state: SimulatorState, request: BarrierRequest) -> AccessResult:
    contract = state.get_contract(request.contract_no)
    barrier = state.get_door(contract, "barrier")
    occurred_at = request.occurred_at or datetime.now(UTC)
    credentials = list_valid_credentials(
        state.operators[contract.operator], CredentialKind.PLATE, barrier.id, occurred_at
    )
    allowed_plates = {
        _transliterate_plate(credential.value) for credential in credentials if credential.value
    }
    is_allowed = _transliterate_plate(request.plate or "") in allowed_plates
    event = BarrierAccessAttempted(
        occurred_at=occurred_at,
        event_id=str(uuid4()),
        door_id=barrier.id,
        plate=request.plate or None,
        direction=request.direction,
        is_emergency_vehicle=request.is_emergency_vehicle,
        opened=is_allowed or request.is_emergency_vehicle,
    )
    state.queue_event(contract.operator, event)
    return AccessResult(opened=event.opened)


def _transliterate_plate(plate: str) -> str:
    return re.sub(r"\W", "", plate).upper().translate(CYRILLIC_TO_LATIN).removesuffix("RUS")
