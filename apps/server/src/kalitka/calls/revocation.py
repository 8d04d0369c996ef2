"""Ends the calls of those who lose access. Call before deleting their rows; nothing commits."""

from collections.abc import Sequence
from uuid import UUID

from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import Ids
from kalitka.calls.models import CallEndReason, CallRecord
from kalitka.calls.panel_commands import close_session_media
from kalitka.calls.session_calls import IS_SESSION_RINGING, list_session_calls
from kalitka.calls.transitions import IS_IN_PROGRESS, decline_calls, end_calls


def end_address_calls(address_ids: Ids) -> None:
    end_calls(CallRecord.address_id.in_(address_ids), reason=CallEndReason.HUNG_UP)


def end_calls_from_other_doors(address_id: UUID, current_door_ids: Sequence[UUID]) -> None:
    end_calls(
        CallRecord.address_id == address_id,
        CallRecord.door_id.not_in(current_door_ids),
        reason=CallEndReason.HUNG_UP,
    )


def remove_user_from_calls(user_id: UUID, address_ids: Ids) -> None:
    is_at_address = CallRecord.address_id.in_(address_ids)
    decline_calls(user_id, is_at_address)
    end_calls(
        is_at_address, CallRecord.answered_by_user_id == user_id, reason=CallEndReason.HUNG_UP
    )


def remove_sessions_from_calls(session_ids: Sequence[UUID]) -> None:
    """A call that is still ringing continues on the user's other phones."""
    end_calls(CallRecord.answered_by_session_id.in_(session_ids), reason=CallEndReason.HUNG_UP)
    for session_call in list_session_calls(
        IS_IN_PROGRESS, DeviceSession.id.in_(session_ids), IS_SESSION_RINGING
    ):
        close_session_media(session_call.call, [session_call.session_id])
