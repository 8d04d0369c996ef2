"""Events sent to phones over Socket.IO, from web processes and workers alike."""

from collections.abc import Mapping, Sequence
from enum import StrEnum
from uuid import UUID

from flask import Flask, current_app
from sqlalchemy import select

from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import Ids
from kalitka.core.database import run_after_commit
from kalitka.core.query_execution import connect_with_autocommit
from kalitka.realtime.redis_manager import RedisEventManager


class SocketEvent(StrEnum):
    RESOURCE_CHANGED = "resource.changed"
    CALL_UPDATED = "call.updated"
    ACCESS_REVOKED = "access.revoked"
    SESSION_REVOKED = "session.revoked"


class Resource(StrEnum):
    """The OpenAPI tags whose cached responses a `resource.changed` event invalidates."""

    ACCOUNTS = "accounts"
    ADDRESSES = "addresses"
    BARRIER_LOG = "barrier-log"
    CALLS = "calls"
    CAMERAS = "cameras"
    DOORS = "doors"
    EVENTS = "events"
    EXPORTS = "exports"
    FACES = "faces"
    FAMILY = "family"
    PASSES = "passes"
    PROFILE = "profile"
    SESSIONS = "sessions"
    VEHICLES = "vehicles"


def configure_event_emitter(app: Flask) -> None:
    app.extensions["event_emitter"] = RedisEventManager(app, write_only=True)


def emit_to_sessions(
    event: SocketEvent, payload: Mapping[str, object], session_ids: Sequence[UUID]
) -> None:
    """Emit immediately. Call it only after the commit."""
    # Socket.IO treats an empty list of rooms as a broadcast.
    if session_ids:
        rooms = [str(session_id) for session_id in session_ids]
        current_app.extensions["event_emitter"].emit(event.value, payload, room=rooms)


def announce_event(event: SocketEvent, payload: Mapping[str, object], user_ids: Ids) -> None:
    """Emit to every device of `user_ids` when the current transaction commits."""

    def emit_to_users() -> None:
        with connect_with_autocommit() as connection:
            session_ids = connection.scalars(
                select(DeviceSession.id).where(DeviceSession.user_id.in_(user_ids))
            ).all()
        emit_to_sessions(event, payload, session_ids)

    run_after_commit(emit_to_users)


def announce_change(resource: Resource, user_ids: Ids) -> None:
    announce_event(SocketEvent.RESOURCE_CHANGED, {"resource": resource.value}, user_ids)


def announce_access_change(user_ids: Ids) -> None:
    """Announce that the users gained a contract or that its equipment changed."""
    for resource in (Resource.ACCOUNTS, Resource.ADDRESSES, Resource.CAMERAS):
        announce_change(resource, user_ids)
