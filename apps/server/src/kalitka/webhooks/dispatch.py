from kalitka.calls.webhook_handlers import handle_call_ended, handle_call_started
from kalitka.cameras.webhook_handlers import (
    handle_camera_event_detected,
    handle_camera_status_changed,
)
from kalitka.core.settings import OperatorId
from kalitka.doors.webhook_handlers import handle_door_status_changed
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
