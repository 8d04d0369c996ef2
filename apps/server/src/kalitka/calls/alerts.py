from collections.abc import Sequence
from uuid import UUID

from kalitka.auth.models import DeviceSession
from kalitka.calls.models import CallRecord
from kalitka.calls.session_calls import list_session_calls
from kalitka.core.localization import Language, LocalizedText
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert

MISSED_CALL_TITLE: LocalizedText = {Language.EN: "Missed call", Language.RU: "Пропущенный звонок"}


def send_missed_call_alerts(call_id: UUID, user_ids: Sequence[UUID]) -> None:
    """Send each user an alert of their own, because the address label is personal."""
    session_calls = list_session_calls(
        CallRecord.id == call_id, DeviceSession.user_id.in_(user_ids)
    )
    session_calls_by_user_id = {item.session.user_id: item for item in session_calls}
    for user_id, session_call in session_calls_by_user_id.items():
        alert = Alert(
            type=AlertType.MISSED_CALL,
            channel=AlertChannel.CALLS,
            title=MISSED_CALL_TITLE,
            body=session_call.caller_name,
            data={"addressId": session_call.call.address_id, "callId": session_call.call.id},
        )
        send_alert(alert, [user_id])
