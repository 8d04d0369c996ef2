from datetime import UTC

from kalitka.integrations.push.sender import CallMessage


def build_incoming_call_event(message: CallMessage) -> dict[str, object]:
    """Build the `IncomingCallEvent` that expo-callkit-telecom parses before JavaScript starts."""
    return {
        # Android de-duplicates by eventId, so every retry carries the same value.
        "eventId": str(message.call_id),
        "serverCallId": str(message.call_id),
        "caller": {"id": str(message.caller_id), "displayName": message.caller_name},
        # The phone sends no video, and a video call cannot be routed to the earpiece.
        "hasVideo": False,
        "startedAt": message.started_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ"),
    }
