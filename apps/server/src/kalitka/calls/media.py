"""A call's live media. The server relays SDP only; the streams go from the panel to the phone."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from kalitka.authorization.caller import Caller
from kalitka.calls.errors import CallEndedError, build_conflict_error
from kalitka.calls.models import CallRecord
from kalitka.calls.queries import require_call_access
from kalitka.core.database import db, release_connection
from kalitka.core.errors import InvalidInputError, NotFoundError
from kalitka.doors.models import Door
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.errors import CallGoneError, OperatorRejectedError


def negotiate_video(caller: Caller, call_id: UUID, offer_sdp: str) -> str:
    call = _require_participation(caller, call_id)
    with _open_negotiation(call) as client:
        answer_sdp = client.negotiate_call_video(
            call.external_id, peer_id=caller.session_id, offer_sdp=offer_sdp
        )
    # A revocation during the negotiation found no connection to close, so the answer is withheld.
    _require_participation(caller, call_id)
    return answer_sdp


def negotiate_audio(caller: Caller, call_id: UUID, offer_sdp: str) -> str:
    call = require_call_access(caller.user_id, call_id)
    if not call.is_connected_to(caller.session_id):
        raise build_conflict_error(call, caller.session_id)
    with _open_negotiation(call) as client:
        return client.negotiate_call_audio(
            call.external_id, peer_id=caller.session_id, offer_sdp=offer_sdp
        )


def get_live_snapshot(caller: Caller, call_id: UUID) -> bytes:
    call = require_call_access(caller.user_id, call_id)
    if not call.has_participant(caller.user_id, caller.session_id):
        raise NotFoundError(f"call_id={call_id} is not in progress on this phone")
    door = db.session.get_one(Door, call.door_id)
    release_connection()
    return get_operator_client(door.operator).get_door_snapshot(door.external_id)


def _require_participation(caller: Caller, call_id: UUID) -> CallRecord:
    call = require_call_access(caller.user_id, call_id)
    if not call.has_participant(caller.user_id, caller.session_id):
        raise build_conflict_error(call, caller.session_id)
    return call


@contextmanager
def _open_negotiation(call: CallRecord) -> Iterator[OperatorClient]:
    """Yield the operator's client and translate its refusals into API errors."""
    release_connection()
    try:
        yield get_operator_client(call.operator)
    except CallGoneError as error:
        raise CallEndedError(f"call_id={call.id} has ended at the panel") from error
    except OperatorRejectedError as error:
        raise InvalidInputError(
            "The panel cannot answer the SDP offer", fields={"sdp": "invalid_offer"}
        ) from error
