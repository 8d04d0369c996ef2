"""Installation, status and events of doors and cameras."""

from datetime import UTC, datetime
from typing import TypeVar
from uuid import uuid4

from dev.simulator.buildings import BUILDINGS, RETENTION_DAYS
from dev.simulator.errors import SimulatorError
from dev.simulator.media.footage import capture_frame
from dev.simulator.schemas import (
    CameraEventRequest,
    CameraStatusRequest,
    DoorStatusRequest,
    NewContractRequest,
)
from dev.simulator.state import ContractRecord, OperatorState, SimulatorState
from kalitka.integrations.operator.events import (
    CameraEventDetected,
    CameraStatusChanged,
    DoorStatusChanged,
)
from kalitka.integrations.operator.schemas import (
    CameraGroup,
    ContractCamera,
    ContractDoor,
    DoorKind,
    OperatorErrorCode,
)

DeviceT = TypeVar("DeviceT", ContractDoor, ContractCamera)


def get_device(devices: dict[str, DeviceT], device_id: str) -> DeviceT:
    if device_id not in devices:
        raise SimulatorError(OperatorErrorCode.NOT_FOUND, f"device_id={device_id} does not exist")
    return devices[device_id]


def get_online_device(devices: dict[str, DeviceT], device_id: str) -> DeviceT:
    device = get_device(devices, device_id)
    if not device.online:
        raise SimulatorError(
            OperatorErrorCode.DEVICE_UNREACHABLE, f"device_id={device_id} is offline"
        )
    return device


def install_equipment(
    operator: OperatorState, contract: ContractRecord, request: NewContractRequest
) -> None:
    """Connect `contract` to its building's devices, creating those that do not exist yet."""
    template = BUILDINGS[request.operator]
    # Overridden names need a separate building, or they would apply to the neighbours too.
    has_own_names = bool(request.door_names or request.camera_names)
    building = request.building or (contract.contract_no if has_own_names else "demo")
    building_id = f"{request.operator}.{building}.{request.language}"

    for key, door_template in template.doors.items():
        door = ContractDoor(
            id=f"{building_id}.door.{key}",
            name=request.door_names.get(key, door_template.names[request.language]),
            kind=door_template.kind,
            is_barrier=door_template.is_barrier,
            online=True,
        )
        operator.doors.setdefault(door.id, door)
        contract.door_ids[key] = door.id

    for key, camera_template in template.cameras.items():
        is_personal = camera_template.group is CameraGroup.PERSONAL
        camera = ContractCamera(
            id=f"{contract.contract_no if is_personal else building_id}.camera.{key}",
            name=request.camera_names.get(key, camera_template.names[request.language]),
            group=camera_template.group,
            stream_path=camera_template.stream_path,
            retention_days=RETENTION_DAYS,
            door_id=contract.door_ids.get(key),
            online=camera_template.online,
        )
        operator.cameras.setdefault(camera.id, camera)
        contract.camera_ids[key] = camera.id


def upsert_door(operator: OperatorState, contract: ContractRecord, key: str, name: str) -> None:
    door_id = contract.door_ids.setdefault(key, f"{contract.contract_no}.door.{key}")
    new_door = ContractDoor(
        id=door_id, name=name, kind=DoorKind.ENTRANCE, is_barrier=False, online=True
    )
    operator.doors.setdefault(door_id, new_door).name = name


def upsert_camera(operator: OperatorState, contract: ContractRecord, key: str, name: str) -> None:
    camera_id = contract.camera_ids.setdefault(key, f"{contract.contract_no}.camera.{key}")
    new_camera = ContractCamera(
        id=camera_id,
        name=name,
        group=CameraGroup.YARD,
        stream_path="yard",
        retention_days=RETENTION_DAYS,
        online=True,
    )
    operator.cameras.setdefault(camera_id, new_camera).name = name


def set_door_status(state: SimulatorState, request: DoorStatusRequest) -> None:
    contract = state.get_contract(request.contract_no)
    door = state.get_door(contract, request.door)
    door.online = request.online
    event = DoorStatusChanged(occurred_at=datetime.now(UTC), door_id=door.id, online=door.online)
    state.queue_event(contract.operator, event)


def set_camera_status(state: SimulatorState, request: CameraStatusRequest) -> None:
    contract = state.get_contract(request.contract_no)
    camera = state.get_camera(contract, request.camera)
    camera.online = request.online
    event = CameraStatusChanged(
        occurred_at=datetime.now(UTC), camera_id=camera.id, online=camera.online
    )
    state.queue_event(contract.operator, event)


def detect_camera_event(state: SimulatorState, request: CameraEventRequest) -> None:
    contract = state.get_contract(request.contract_no)
    camera = state.get_camera(contract, request.camera)
    occurred_at = request.occurred_at or datetime.now(UTC)
    event = CameraEventDetected(
        occurred_at=occurred_at,
        event_id=str(uuid4()),
        camera_id=camera.id,
        event_type=request.type,
        thumbnail=capture_frame(camera.stream_path, occurred_at),
    )
    state.queue_event(contract.operator, event)
