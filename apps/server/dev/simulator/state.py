"""What the simulated operators know. Fields marked `exclude` do not survive a restart."""

from collections import deque
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic import Field

from dev.simulator.errors import SimulatorError
from dev.simulator.media.connection import MediaConnection
from dev.simulator.schemas import DoorCommandRecord, MediaKind, OperatorMode, SmsMessage
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import OperatorEvent
from kalitka.integrations.operator.schemas import (
    ContractCamera,
    ContractDoor,
    FaceEnrolment,
    OperatorCredential,
    OperatorErrorCode,
    OperatorSchema,
)

MAX_LOG_LENGTH = 5000


class AddressRecord(OperatorSchema):
    id: str
    label: str
    street: str
    flat: str


class ContractRecord(OperatorSchema):
    operator: OperatorId
    contract_no: str
    password: str
    phone: str
    owner_since: datetime
    addresses: list[AddressRecord]
    door_ids: dict[str, str]
    camera_ids: dict[str, str]
    is_terminated: bool = False
    sms_code: str | None = None
    sms_code_expires_at: datetime | None = None


class EnrolmentRecord(FaceEnrolment):
    door_id: str


@dataclass
class PanelCall:
    id: str
    operator: OperatorId
    contract_no: str
    door_id: str
    started_at: datetime
    is_active: bool = True
    connections: dict[tuple[UUID, MediaKind], MediaConnection] = field(default_factory=dict)


class OperatorState(OperatorSchema):
    doors: dict[str, ContractDoor] = Field(default_factory=dict)
    cameras: dict[str, ContractCamera] = Field(default_factory=dict)
    credentials: dict[UUID, OperatorCredential] = Field(default_factory=dict)
    # Outlives a deleted credential, so that a delayed older version cannot restore it.
    credential_versions: dict[UUID, int] = Field(default_factory=dict)
    faces: dict[UUID, EnrolmentRecord] = Field(default_factory=dict)
    armed_enrolments_by_door: dict[str, EnrolmentRecord] = Field(default_factory=dict)
    latest_enrolments_by_contract: dict[str, EnrolmentRecord] = Field(default_factory=dict)
    mode: OperatorMode = Field(default=OperatorMode.NORMAL, exclude=True)


class SimulatorState(OperatorSchema):
    operators: dict[OperatorId, OperatorState] = Field(
        default_factory=lambda: {operator: OperatorState() for operator in OperatorId}
    )
    contracts: dict[str, ContractRecord] = Field(default_factory=dict)
    calls: dict[str, PanelCall] = Field(default_factory=dict, exclude=True)
    sms_messages: deque[SmsMessage] = Field(
        default_factory=lambda: deque(maxlen=MAX_LOG_LENGTH), exclude=True
    )
    door_commands: deque[DoorCommandRecord] = Field(
        default_factory=lambda: deque(maxlen=MAX_LOG_LENGTH), exclude=True
    )
    outbox: list[tuple[OperatorId, OperatorEvent]] = Field(default_factory=list, exclude=True)

    def queue_event(self, operator: OperatorId, event: OperatorEvent) -> None:
        self.outbox.append((operator, event))

    def get_contract(self, contract_no: str) -> ContractRecord:
        if contract_no not in self.contracts:
            raise SimulatorError(
                OperatorErrorCode.CONTRACT_NOT_FOUND, f"contract_no={contract_no} does not exist"
            )
        return self.contracts[contract_no]

    def get_door(self, contract: ContractRecord, key: str) -> ContractDoor:
        return self.operators[contract.operator].doors[_get_device_id(contract.door_ids, key)]

    def get_camera(self, contract: ContractRecord, key: str) -> ContractCamera:
        return self.operators[contract.operator].cameras[_get_device_id(contract.camera_ids, key)]


def _get_device_id(device_ids: dict[str, str], key: str) -> str:
    if key not in device_ids:
        raise SimulatorError(OperatorErrorCode.NOT_FOUND, f"key={key} is not in {list(device_ids)}")
    return device_ids[key]
