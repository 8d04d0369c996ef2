"""Commands that close a call's media. Each is stored with the call's change until it is confirmed.

The request that stored a command sends it, so a hang-up needs neither Redis nor a worker.
A periodic task resends the rest. Repeats are harmless, so runs may overlap.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import ColumnElement, delete, select, update

from kalitka.calls.models import CallRecord, PanelCommand
from kalitka.core.batches import iterate_until_timeout
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db, run_batch_after_commit
from kalitka.core.settings import OperatorId
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.errors import (
    OperatorError,
    OperatorReplyError,
    OperatorUnavailableError,
    PanelUnreachableError,
)

TRANSIENT_ERRORS = (OperatorReplyError, OperatorUnavailableError, PanelUnreachableError)
BATCH_SIZE = 200
# With the client's 1 s timeout, Open still answers within the app's 8 s timeout.
BATCH_TIMEOUT_SECONDS = 0.5
# By then the panel's own timeout has ended the call.
COMMAND_LIFETIME = timedelta(minutes=10)

logger = structlog.get_logger()


def hang_up_panel(call: CallRecord) -> None:
    _add_command(call, session_id=None)


def close_session_media(call: CallRecord, session_ids: Sequence[UUID]) -> None:
    for session_id in session_ids:
        _add_command(call, session_id)


def resend_commands(operator: OperatorId) -> None:
    is_operator_command = PanelCommand.operator == operator
    is_expired = PanelCommand.created_at < get_current_time() - COMMAND_LIFETIME
    db.session.execute(delete(PanelCommand).where(is_operator_command, is_expired))
    _send_commands(is_operator_command)


def _add_command(call: CallRecord, session_id: UUID | None) -> None:
    command = PanelCommand(
        id=uuid4(), operator=call.operator, external_call_id=call.external_id, session_id=session_id
    )
    db.session.add(command)
    run_batch_after_commit(_send_new_commands, [command.id])


def _send_new_commands(command_ids: set[UUID]) -> None:
    _send_commands(PanelCommand.id.in_(command_ids))


def _send_commands(condition: ColumnElement[bool]) -> None:
    statement = select(PanelCommand).where(condition).order_by(PanelCommand.failed_at.nulls_first())
    commands = db.session.scalars(statement.limit(BATCH_SIZE)).all()
    commit_transaction()
    for command in iterate_until_timeout(commands, BATCH_TIMEOUT_SECONDS):
        if _send_command(command):
            db.session.execute(delete(PanelCommand).filter_by(id=command.id))
        else:
            db.session.execute(
                update(PanelCommand).filter_by(id=command.id).values(failed_at=get_current_time())
            )
        commit_transaction()


def _send_command(command: PanelCommand) -> bool:
    """Return False if the command must be sent again."""
    client = get_operator_client(command.operator)
    try:
        if command.session_id:
            client.close_call_media(command.external_call_id, peer_id=command.session_id)
        else:
            client.end_call(command.external_call_id)
    except OperatorError as error:
        logger.warning("panel_command_failed", error=repr(error))
        return not isinstance(error, TRANSIENT_ERRORS)
    return True
