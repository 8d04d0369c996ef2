"""The open command: at most one for each tap, never retried and always logged."""

import time
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from prometheus_client import Counter
from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from kalitka.authorization.recipients import select_holder_and_user_ids
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db, release_connection
from kalitka.core.query_execution import connect_with_autocommit
from kalitka.core.request_logging import get_request_time
from kalitka.doors.errors import DoorResultUnknownError, DoorUnreachableError
from kalitka.doors.models import Door, DoorOpening, OpeningMethod, OpeningResult
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.errors import OperatorError, OperatorReplyError
from kalitka.realtime.events import Resource, announce_change

# Both are shorter than the app's 8 s timeout, so a door never opens after the app reports failure.
COMMAND_LIFETIME = timedelta(seconds=6)
DUPLICATE_WAIT_TIMEOUT = timedelta(seconds=7)
DUPLICATE_POLL_INTERVAL_SECONDS = 0.05
OPEN_LIMIT_PER_USER = "60/minute"
INSERT_OPENING = (
    insert(DoorOpening)
    .on_conflict_do_nothing()
    .returning(DoorOpening)
    .execution_options(dml_strategy="orm")
)
UPDATE_OPENING = update(DoorOpening).filter_by(id=bindparam("opening_id"))

logger = structlog.get_logger()
door_open_counter = Counter(
    "kalitka_door_opens", "Open commands by operator and result.", ["operator", "result"]
)


@dataclass(frozen=True, kw_only=True)
class OpenCommand:
    door: Door
    address_id: UUID
    method: OpeningMethod
    idempotency_key: str | None
    user_id: UUID | None = None
    pass_id: UUID | None = None

    @property
    def scoped_idempotency_key(self) -> str | None:
        """One user's key must not return another's result instead of opening the door."""
        if self.user_id and self.idempotency_key:
            return f"user/{self.user_id}/{self.idempotency_key}"
        return self.idempotency_key


def open_door(command: OpenCommand) -> DoorOpening:
    """Return the successful opening, or raise a 502 error. Commits before and after the command."""
    opening = _insert_opening(command)
    commit_transaction()
    if opening is None:
        opening = _wait_for_first_attempt(command)
    else:
        _record_result(opening, command.door, _send_command(opening, command.door))

    if opening.result is OpeningResult.UNREACHABLE:
        raise DoorUnreachableError(f"The panel of door_id={command.door.id} is unreachable")
    if opening.result is OpeningResult.UNKNOWN:
        raise DoorResultUnknownError(f"The reply for door_id={command.door.id} was lost")
    return opening


def _insert_opening(command: OpenCommand) -> DoorOpening | None:
    """Return None when an earlier request has used the idempotency key."""
    values = {
        "address_id": command.address_id,
        "door_id": command.door.id,
        "user_id": command.user_id,
        "pass_id": command.pass_id,
        "idempotency_key": command.scoped_idempotency_key,
        "method": command.method,
        "result": OpeningResult.UNKNOWN,
        "at": get_request_time(),
    }
    return db.session.scalar(INSERT_OPENING, values)


def _send_command(opening: DoorOpening, door: Door) -> OpeningResult:
    try:
        get_operator_client(door.operator).open_door(
            door.external_id, command_id=opening.id, expires_at=opening.at + COMMAND_LIFETIME
        )
    except OperatorError as error:
        logger.warning("door_command_failed", door_id=str(door.id), error=repr(error))
        is_reply_lost = isinstance(error, OperatorReplyError)
        return OpeningResult.UNKNOWN if is_reply_lost else OpeningResult.UNREACHABLE
    return OpeningResult.OPENED


def _record_result(opening: DoorOpening, door: Door, result: OpeningResult) -> None:
    door_open_counter.labels(operator=door.operator, result=result).inc()
    # A failure in the session's own transaction would expire the objects that the response needs.
    db.session.expunge(opening)
    opening.result = result
    values = {"opening_id": opening.id, "result": result, "completed_at": get_current_time()}
    try:
        with connect_with_autocommit() as connection:
            connection.execute(UPDATE_OPENING, values)
    except SQLAlchemyError:
        # The row stays `unknown`. An error response would make the user open the door again.
        logger.exception("door_result_not_stored", opening_id=str(opening.id), result=result)
        return
    announce_opening(opening)
    commit_transaction()


def announce_opening(opening: DoorOpening) -> None:
    """Refresh the door log of the holder and of the user who opened."""
    announce_change(Resource.DOORS, select_holder_and_user_ids(opening.address_id, opening.user_id))


def _wait_for_first_attempt(command: OpenCommand) -> DoorOpening:
    """Poll the first attempt's row, because another process may be sending its command."""
    statement = select(DoorOpening).filter_by(
        address_id=command.address_id,
        door_id=command.door.id,
        idempotency_key=command.scoped_idempotency_key,
    )
    while True:
        opening = db.session.scalars(statement).one()
        release_connection()
        if opening.completed_at or get_current_time() >= opening.at + DUPLICATE_WAIT_TIMEOUT:
            return opening
        time.sleep(DUPLICATE_POLL_INTERVAL_SECONDS)
