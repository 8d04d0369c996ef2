"""Visitor snapshots: committed with the call, and moved to object storage in the background."""

from uuid import UUID

from sqlalchemy import insert, select

from kalitka.calls.models import CallSnapshot
from kalitka.core.database import commit_transaction, db, release_connection
from kalitka.core.errors import NotFoundError
from kalitka.core.query_execution import execute_prebuilt
from kalitka.integrations.clients import get_object_storage

INSERT_SNAPSHOT = insert(CallSnapshot)


def add_snapshot(call_id: UUID, jpeg: bytes) -> None:
    execute_prebuilt(INSERT_SNAPSHOT, {"call_id": call_id, "pending_jpeg": jpeg})


def read_snapshot(call_id: UUID) -> bytes:
    snapshot = db.session.scalar(select(CallSnapshot).filter_by(call_id=call_id))
    release_connection()
    if snapshot is None:
        raise NotFoundError(f"call_id={call_id} has no snapshot")
    return snapshot.pending_jpeg or get_object_storage().get_object(snapshot.object_key)


def upload_pending_snapshots() -> None:
    # The row lock keeps a concurrent deletion from leaving the uploaded object behind.
    statement = (
        select(CallSnapshot)
        .where(CallSnapshot.pending_jpeg.is_not(None), CallSnapshot.call_id.is_not(None))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while (snapshot := db.session.scalar(statement)) and snapshot.pending_jpeg:
        get_object_storage().put_object(snapshot.object_key, snapshot.pending_jpeg, "image/jpeg")
        snapshot.pending_jpeg = None
        commit_transaction()
