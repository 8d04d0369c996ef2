"""Deletes the files of overdue exports, and the rows that nobody can see any more."""

from collections.abc import Iterator, Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, or_, select, update

from kalitka.clips.models import STATE_AFTER_DEADLINE, ClipExport
from kalitka.clips.processing import build_queued_filter, build_unleased_filter
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db, release_connection
from kalitka.integrations.clients import get_object_storage
from kalitka.integrations.object_storage import DELETE_BATCH_SIZE
from kalitka.realtime.events import Resource, announce_change

EXPORT_RETENTION = timedelta(days=7)


def close_overdue_exports() -> None:
    """Store and announce the state that an export's deadline has already given it."""
    is_overdue = ClipExport.deadline_at <= get_current_time()
    for state, next_state in STATE_AFTER_DEADLINE.items():
        for exports in _delete_files_in_batches(is_overdue & (ClipExport.state == state)):
            is_in_batch = ClipExport.id.in_([export.id for export in exports])
            db.session.execute(update(ClipExport).where(is_in_batch).values(state=next_state))
            announce_change(Resource.EXPORTS, select(ClipExport.user_id).where(is_in_batch))
            commit_transaction()


def delete_discarded_exports() -> None:
    is_discarded = or_(
        ClipExport.created_at <= get_current_time() - EXPORT_RETENTION,
        ClipExport.user_id.is_(None),
        ClipExport.address_id.is_(None),
    )
    # A worker may still upload the file of a queued export.
    for exports in _delete_files_in_batches(is_discarded & ~build_queued_filter()):
        is_in_batch = ClipExport.id.in_([export.id for export in exports])
        db.session.execute(delete(ClipExport).where(is_in_batch))
        commit_transaction()


def _delete_files_in_batches(condition: ColumnElement[bool]) -> Iterator[Sequence[ClipExport]]:
    """Yield each batch once its files are gone. The caller must make it stop matching."""
    statement = select(ClipExport).where(condition, build_unleased_filter())
    while exports := db.session.scalars(statement.limit(DELETE_BATCH_SIZE)).all():
        release_connection()
        get_object_storage().delete_objects([export.object_key for export in exports])
        yield exports
