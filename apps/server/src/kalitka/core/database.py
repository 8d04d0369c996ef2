import select
from collections.abc import Callable, Collection
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

import psycopg
import structlog
from flask import Flask, Response
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    DateTime,
    Enum,
    MetaData,
    Text,
    make_url,
)
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from kalitka.core.settings import Settings

CONNECTION_PARAMETERS = {
    "connect_timeout": 3,
    # By default, a query to a host that has lost power blocks for 15 minutes to 2 hours.
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "keepalives_count": 3,
    "tcp_user_timeout": 10_000,
    # The timeout releases the row locks of a frozen process.
    "options": "-c timezone=UTC -c idle_in_transaction_session_timeout=2min",
}
POOL_TIMEOUT_SECONDS = 5
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
AFTER_COMMIT_CALLBACKS_KEY = "after_commit_callbacks"
BLOCKING_CALLBACKS_KEY = "blocking_after_commit_callbacks"
BATCHES_KEY = "after_commit_batches"

logger = structlog.get_logger()

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Enums are stored as text, so that a new member needs no migration.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def configure_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(settings.database_url).set(
        drivername="postgresql+psycopg"
    )
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_events": [(_discard_closed_connection, "checkout")],
        # The most recently used connection has warm caches and prepared statements.
        "pool_use_lifo": True,
        # Statement parameters include codes and tokens, and exceptions are logged.
        "hide_parameters": True,
        "connect_args": CONNECTION_PARAMETERS,
    }
    db.init_app(app)
    app.after_request(_release_connection_after_success)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def _discard_closed_connection(connection: psycopg.Connection, *_context: object) -> None:
    """Replaces `pool_pre_ping`, which costs each transaction a round trip.

    An idle connection becomes readable only when PostgreSQL or a TCP keepalive has closed it.
    """
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("The pooled connection is closed")


def run_after_commit(callback: Callable[[], object], *, is_blocking: bool = False) -> None:
    """Defer a side effect, such as an emit or an enqueue, until `commit_transaction`.

    A blocking callback, such as an operator request, runs last so that it delays no other.
    It may run transactions of its own.
    """
    key = BLOCKING_CALLBACKS_KEY if is_blocking else AFTER_COMMIT_CALLBACKS_KEY
    db.session.info.setdefault(key, []).append(callback)


def run_batch_after_commit(
    callback: Callable[[set[UUID]], None], row_ids: Collection[UUID]
) -> None:
    """Defer one blocking call of `callback`, with all the ids that the transaction adds for it."""
    if not row_ids:
        return
    batches = db.session.info.setdefault(BATCHES_KEY, {})
    if callback not in batches:
        batches[callback] = set()
        run_after_commit(lambda: callback(batches.pop(callback)), is_blocking=True)
    batches[callback].update(row_ids)


def commit_transaction() -> None:
    """Commit, release the connection and run the deferred callbacks.

    A failed callback is only logged, because the caller's write has already succeeded.
    """
    db.session.commit()
    callbacks = db.session.info.pop(AFTER_COMMIT_CALLBACKS_KEY, [])
    blocking_callbacks = db.session.info.pop(BLOCKING_CALLBACKS_KEY, [])
    for callback in [*callbacks, *blocking_callbacks]:
        try:
            callback()
        except Exception:
            logger.exception("after_commit_callback_failed")
            # The callback's own transaction may have failed, which blocks the session.
            rollback_transaction()


def rollback_transaction() -> None:
    """Discard the transaction together with its deferred callbacks."""
    db.session.info.clear()
    db.session.rollback()


def release_connection() -> None:
    """End a transaction that has only read, before an operator call or a stream.

    Loaded objects stay readable. It commits, because a rollback makes psycopg discard the
    connection's prepared statements, which PostgreSQL then has to plan again.
    """
    commit_transaction()
    db.session.close()


def _release_connection_after_success(response: Response) -> Response:
    """After a failure, Flask-SQLAlchemy's teardown rolls the transaction back."""
    if response.status_code < HTTPStatus.BAD_REQUEST:
        # The view has committed its writes, so a connection lost since must not fail the request.
        with suppress(OperationalError):
            release_connection()
    return response
