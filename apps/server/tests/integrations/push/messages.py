from datetime import datetime
from uuid import UUID

from kalitka.integrations.push.sender import AlertMessage, CallMessage, SilentMessage

CALL_ID = "0b0e4c1e-55c1-4f3b-9d53-6f1f0d6d7a01"
DOOR_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7"

CALL_MESSAGE = CallMessage(
    call_id=UUID(CALL_ID),
    caller_id=UUID(DOOR_ID),
    caller_name="Подъезд 2",
    started_at=datetime.fromisoformat("2027-01-09T21:00:00.123456+03:00"),
)
EXPECTED_CALL_EVENT = {
    "eventId": CALL_ID,
    "serverCallId": CALL_ID,
    "caller": {"id": DOOR_ID, "displayName": "Подъезд 2"},
    "hasVideo": False,
    "startedAt": "2027-01-09T18:00:00Z",
}
ALERT_MESSAGE = AlertMessage(
    title="Missed call", body="Entrance 2", channel="calls", data={"type": "missed_call"}
)
SILENT_MESSAGE = SilentMessage(data={"type": "call_ended", "callId": CALL_ID})
