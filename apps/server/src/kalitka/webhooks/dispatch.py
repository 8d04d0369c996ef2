from typing import assert_never

from kalitka.barrier.webhook_handlers import handle_barrier_access_attempted
from kalitka.calls.webhook_handlers import handle_call_ended, handle_call_started
from kalitka.cameras.webhook_handlers import (
    handle_camera_event_detected,
    handle_camera_status_changed,
)
from kalitka.core.settings import OperatorId
from kalitka.door_log.webhook_handlers import handle_door_opened
from kalitka.doors.webhook_handlers import handle_door_status_changed
from kalitka.faces.webhook_handlers import handle_face_enrolled, handle_face_enrolment_failed
from kalitka.households.webhook_handlers import handle_contract_changed
from kalitka.integrations.operator import events


def dispatch_event(operator: OperatorId, event: events.OperatorEvent) -> None:
    """Call the event's handler. Handlers run in the receipt's transaction and do not commit."""
    match event:
        case events.CallStarted():
            handle_call_started(operator, event)
        case events.CallEnded():
            handle_call_ended(operator, event)
        case events.DoorStatusChanged():
            handle_door_status_changed(operator, event)
        case events.CameraStatusChanged():
            handle_camera_status_changed(operator, event)
        case events.CameraEventDetected():
            handle_camera_event_detected(operator, event)
        case events.DoorOpened():
            handle_door_opened(operator, event)
        case events.FaceEnrolled():
            handle_face_enrolled(operator, event)
        case events.FaceEnrolmentFailed():
            handle_face_enrolment_failed(operator, event)
        case events.BarrierAccessAttempted():
            handle_barrier_access_attempted(operator, event)
        case events.ContractChanged():
            handle_contract_changed(operator, event)
        case _:
            assert_never(event)
