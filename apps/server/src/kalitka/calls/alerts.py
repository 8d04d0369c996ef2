from collections.abc import Sequence

from kalitka.calls.session_calls import SessionCall
from kalitka.core.localization import Language, LocalizedText
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert

MISSED_CALL_TITLE: LocalizedText = {Language.EN: "Missed call", Language.RU: "Пропущенный звонок"}


def send_missed_call_alerts(session_calls: Sequence[SessionCall]) -> None:
    """Send each user an alert of their own, because the address label is personal."""
    session_calls_by_user_id = {item.user_id: item for item in session_calls}
    for user_id, session_call in session_calls_by_user_id.items():
        alert = Alert(
            type=AlertType.MISSED_CALL,
            channel=AlertChannel.CALLS,
            title=MISSED_CALL_TITLE,
            body=session_call.caller_name,
            data={"addressId": session_call.call.address_id, "callId": session_call.call.id},
        )
        send_alert(alert, [user_id])
