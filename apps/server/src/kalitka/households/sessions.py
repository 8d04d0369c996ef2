from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select

from kalitka.auth.models import DeviceSession
from kalitka.calls.revocation import remove_sessions_from_calls
from kalitka.core.database import commit_transaction, db, run_after_commit
from kalitka.core.errors import NotFoundError
from kalitka.realtime.events import Resource, SocketEvent, announce_change, emit_to_sessions

MAX_SESSION_COUNT = 20


def list_session_ids(user_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(select(DeviceSession.id).filter_by(user_id=user_id)).all()


def revoke_session(user_id: UUID, session_id: UUID) -> None:
    if session_id not in list_session_ids(user_id):
        raise NotFoundError(f"session_id={session_id} was not found")
    delete_sessions([session_id])
    announce_change(Resource.SESSIONS, [user_id])
    commit_transaction()


def revoke_excess_sessions() -> None:
    """Keep each user's most recently used sessions. A reinstalled app abandons its session."""
    rank = func.row_number().over(
        partition_by=DeviceSession.user_id, order_by=DeviceSession.last_seen_at.desc()
    )
    sessions = select(DeviceSession.id, DeviceSession.user_id, rank.label("rank")).subquery()
    rows = db.session.execute(select(sessions).where(sessions.c.rank > MAX_SESSION_COUNT)).all()
    for row in rows:
        revoke_session(row.user_id, row.id)


def delete_sessions(session_ids: Sequence[UUID]) -> None:
    remove_sessions_from_calls(session_ids)
    db.session.execute(delete(DeviceSession).where(DeviceSession.id.in_(session_ids)))
    run_after_commit(lambda: emit_to_sessions(SocketEvent.SESSION_REVOKED, {}, session_ids))
