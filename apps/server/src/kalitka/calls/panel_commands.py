"""Commands that close a call's media. No request waits for them, and repeats are harmless.

They use the default queue, so that an unresponsive operator never delays a call push.
"""

from uuid import UUID

from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import celery
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.errors import (
    OperatorReplyError,
    OperatorUnavailableError,
    PanelUnreachableError,
)

TRANSIENT_ERRORS = (OperatorReplyError, OperatorUnavailableError, PanelUnreachableError)
MAX_RETRY_COUNT = 6


@celery.task(autoretry_for=TRANSIENT_ERRORS, retry_backoff=True, max_retries=MAX_RETRY_COUNT)
def hang_up_panel(operator: str, external_call_id: str) -> None:
    get_operator_client(OperatorId(operator)).end_call(external_call_id)


@celery.task(autoretry_for=TRANSIENT_ERRORS, retry_backoff=True, max_retries=MAX_RETRY_COUNT)
def close_session_media(operator: str, external_call_id: str, session_ids: list[UUID]) -> None:
    client = get_operator_client(OperatorId(operator))
    for session_id in session_ids:
        client.close_call_media(external_call_id, peer_id=session_id)
