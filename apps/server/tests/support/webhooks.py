"""One event of each type that changes the populated household, and its signed request."""

from dataclasses import dataclass
from uuid import uuid4

from dev.simulator.webhooks import sign_webhook
from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator import events
from kalitka.integrations.operator.schemas import JPEG_SIGNATURE


@dataclass(frozen=True)
class WebhookRequest:
    operator: OperatorId
    body: str
    headers: dict[str, str]


def build_event(household, event_class, **overrides):
    """Each event class takes the fields that it declares and ignores the others."""
    contract = household.contract
    fields = {
        "occurred_at": get_current_time(),
        "contract_no": contract.contract_no,
        "address_id": contract.addresses[0].id,
        "door_id": contract.door_ids["entrance"],
        "camera_id": contract.camera_ids["living-room"],
        "credential_id": household.dump["guest_passes"][0]["code_credential_id"],
        "call_id": "new-call",
        "event_id": "new-event",
        "online": False,
    }
    class_fields = {
        events.CallEnded: {"call_id": household.values["external_call_id"], "reason": "hung_up"},
        events.DoorOpened: {"method": "code"},
        events.CameraEventDetected: {"event_type": "person", "thumbnail": JPEG_SIGNATURE},
        events.FaceEnrolmentFailed: {"reason": "no_face"},
        events.BarrierAccessAttempted: {
            "door_id": contract.door_ids["barrier"],
            "plate": household.values["vehicle_plate"],
            "direction": "in",
            "is_emergency_vehicle": False,
            "opened": True,
        },
    }
    return event_class(**fields | class_fields.get(event_class, {}) | overrides)


def sign_body(body, operator=OperatorId.OP_A, *, webhook_id=None, sent_at=None):
    headers = sign_webhook(operator, webhook_id or uuid4().hex, body, sent_at or get_current_time())
    return WebhookRequest(operator, body, headers)


def sign_event(event, operator=OperatorId.OP_A, **options):
    return sign_body(event.model_dump_json(), operator, **options)


def post_webhook(client, request):
    return client.post(f"/webhooks/{request.operator}", data=request.body, headers=request.headers)
