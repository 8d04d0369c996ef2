from uuid import UUID

from kalitka.calls.models import CallRecord
from kalitka.core.errors import ConflictError


class CallAlreadyAnsweredError(ConflictError):
    code = "call_already_answered"


class CallEndedError(ConflictError):
    code = "call_ended"


class CallNotAnsweredError(ConflictError):
    code = "call_not_answered"


def build_conflict_error(call: CallRecord, session_id: UUID) -> ConflictError:
    """Explain why the call's state refuses an action of the session."""
    if call.answered_at and call.answered_by_session_id != session_id:
        return CallAlreadyAnsweredError(f"call_id={call.id} was answered on another device")
    if call.ended_at:
        return CallEndedError(f"call_id={call.id} has ended")
    return CallNotAnsweredError(f"call_id={call.id} has not been accepted")
