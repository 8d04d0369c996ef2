"""Python client of the control API, for tests, benchmarks and the seed."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

import httpx
from pydantic import BaseModel, TypeAdapter

from dev.simulator import schemas
from dev.simulator.state import ContractRecord, EnrolmentRecord
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import CallEndReason, OperatorEvent
from kalitka.integrations.operator.schemas import (
    BarrierDirection,
    CameraEventType,
    OperatorCredential,
)

REQUEST_TIMEOUT_SECONDS = 30

ResultT = TypeVar("ResultT")


class ControlError(Exception):
    """The simulator refused a control request."""


class SimulatorControlClient:
    """`door` and `camera` parameters are keys of the contract's `door_ids` and `camera_ids`."""

    def __init__(self, simulator_url: str) -> None:
        self._http = httpx.Client(
            base_url=f"{simulator_url}/control", timeout=REQUEST_TIMEOUT_SECONDS
        )

    def close(self) -> None:
        self._http.close()

    def create_contract(
        self, operator: OperatorId = OperatorId.OP_A, **options: object
    ) -> ContractRecord:
        """`options` are the optional fields of `NewContractRequest`."""
        body = schemas.NewContractRequest.model_validate(
            {"operator": operator, **options}, extra="forbid"
        )
        login = schemas.ContractLogin.model_validate_json(self._post("/contracts", body))
        return self.get_contract(login.contract_no)

    def get_contract(self, contract_no: str) -> ContractRecord:
        return self._get(f"/contracts/{contract_no}", ContractRecord)

    def list_contracts(self) -> list[ContractRecord]:
        return self._get("/contracts", list[ContractRecord])

    def terminate_contract(self, contract_no: str) -> None:
        self._post("/contract-terminations", schemas.ContractRequest(contract_no=contract_no))

    def change_owner(self, contract_no: str) -> ContractRecord:
        self._post("/owner-changes", schemas.ContractRequest(contract_no=contract_no))
        return self.get_contract(contract_no)

    def change_equipment(
        self,
        contract_no: str,
        *,
        doors: dict[str, str | None] | None = None,
        cameras: dict[str, str | None] | None = None,
    ) -> None:
        body = schemas.EquipmentChangeRequest(
            contract_no=contract_no, doors=doors or {}, cameras=cameras or {}
        )
        self._post("/equipment-changes", body)

    def start_call(self, contract_no: str, door: str = "entrance") -> schemas.CallStatus:
        body = schemas.DoorRequest(contract_no=contract_no, door=door)
        return schemas.CallStatus.model_validate_json(self._post("/calls", body))

    def end_call(self, call_id: str, reason: CallEndReason = CallEndReason.HUNG_UP) -> None:
        self._post(f"/calls/{call_id}/end", schemas.CallEndRequest(reason=reason))

    def get_call(self, call_id: str) -> schemas.CallStatus:
        return self._get(f"/calls/{call_id}", schemas.CallStatus)

    def enter_code(self, contract_no: str, code: str, door: str = "entrance") -> bool:
        body = schemas.KeypadRequest(contract_no=contract_no, code=code, door=door)
        return self._attempt_access("/keypad-entries", body)

    def scan_face(
        self, contract_no: str, door: str = "entrance", credential_id: UUID | None = None
    ) -> bool:
        body = schemas.FaceScanRequest(
            contract_no=contract_no, door=door, credential_id=credential_id
        )
        return self._attempt_access("/face-scans", body)

    def scan_plate(
        self,
        contract_no: str,
        plate: str | None,
        *,
        direction: BarrierDirection = BarrierDirection.IN,
        is_emergency_vehicle: bool = False,
        occurred_at: datetime | None = None,
    ) -> bool:
        body = schemas.BarrierRequest(
            contract_no=contract_no,
            plate=plate,
            direction=direction,
            is_emergency_vehicle=is_emergency_vehicle,
            occurred_at=occurred_at,
        )
        return self._attempt_access("/barrier-events", body)

    def confirm_enrolment(self, contract_no: str) -> None:
        self._post("/enrolment-confirmations", schemas.ContractRequest(contract_no=contract_no))

    def fail_enrolment(self, contract_no: str) -> None:
        self._post("/enrolment-failures", schemas.EnrolmentFailureRequest(contract_no=contract_no))

    def set_door_status(self, contract_no: str, door: str = "entrance", *, online: bool) -> None:
        body = schemas.DoorStatusRequest(contract_no=contract_no, door=door, online=online)
        self._post("/door-statuses", body)

    def set_camera_status(self, contract_no: str, camera: str, *, online: bool) -> None:
        body = schemas.CameraStatusRequest(contract_no=contract_no, camera=camera, online=online)
        self._post("/camera-statuses", body)

    def detect_camera_event(
        self,
        contract_no: str,
        camera: str,
        event_type: CameraEventType = CameraEventType.MOTION,
        *,
        occurred_at: datetime | None = None,
    ) -> None:
        body = schemas.CameraEventRequest(
            contract_no=contract_no, camera=camera, type=event_type, occurred_at=occurred_at
        )
        self._post("/camera-events", body)

    def set_mode(self, operator: OperatorId, mode: schemas.OperatorMode) -> None:
        self._post("/operator-modes", schemas.ModeRequest(operator=operator, mode=mode))

    def list_sms_texts(self, phone: str) -> list[str]:
        messages = self._get(f"/sms?{httpx.QueryParams(phone=phone)}", list[dict[str, str]])
        return [message["text"] for message in messages]

    def list_door_commands(self) -> list[schemas.DoorCommandRecord]:
        return self._get("/door-commands", list[schemas.DoorCommandRecord])

    def list_credentials(self) -> list[OperatorCredential]:
        return self._get("/credentials", list[OperatorCredential])

    def list_faces(self) -> list[EnrolmentRecord]:
        return self._get("/faces", list[EnrolmentRecord])

    def send_event(self, operator: OperatorId, event: OperatorEvent) -> schemas.WebhookDelivery:
        """Sign and deliver `event` as it is, without changing the simulator's state."""
        body = schemas.WebhookRequest(operator=operator, event=event)
        return schemas.WebhookDelivery.model_validate_json(self._post("/webhooks", body))

    def list_webhooks(self) -> list[schemas.WebhookDelivery]:
        return self._get("/webhooks", list[schemas.WebhookDelivery])

    def repeat_last_webhook(self) -> schemas.WebhookDelivery:
        path = f"/webhooks/{self.list_webhooks()[-1].id}/repeat"
        return schemas.WebhookDelivery.model_validate_json(self._post(path))

    def retry_webhooks(self) -> None:
        self._post("/webhook-retries")

    def _attempt_access(self, path: str, body: BaseModel) -> bool:
        return schemas.AccessResult.model_validate_json(self._post(path, body)).opened

    def _get(self, path: str, result_type: type[ResultT]) -> ResultT:
        return TypeAdapter(result_type).validate_json(_read_content(self._http.get(path)))

    def _post(self, path: str, body: BaseModel | None = None) -> bytes:
        json_body = body.model_dump(mode="json") if body else None
        return _read_content(self._http.post(path, json=json_body))


def _read_content(response: httpx.Response) -> bytes:
    if response.is_error:
        raise ControlError(f"{response.url} returned {response.status_code}: {response.text}")
    return response.content
