"""Delivery of one push to one phone, from inside a Celery task."""

from uuid import UUID

import structlog
from celery import current_task
from prometheus_client import Counter

from kalitka.core.database import db, release_connection
from kalitka.integrations.clients import get_push_sender
from kalitka.integrations.push.sender import (
    CallMessage,
    Push,
    PushError,
    PushMessage,
    PushTokenRejectedError,
    PushUnavailableError,
)
from kalitka.notifications.device_tokens import delete_token
from kalitka.notifications.models import DeviceToken

logger = structlog.get_logger()
push_failure_counter = Counter(
    "kalitka_push_failures", "Failed push attempts.", ["platform", "kind", "reason"]
)


def deliver_push(session_id: UUID, message: PushMessage) -> None:
    """Send `message`, and retry the calling task after a transient failure.

    The token is read at each attempt, so a phone that has signed out since receives nothing.
    """
    push = _build_push(session_id, message)
    release_connection()
    if push is None:
        return
    try:
        get_push_sender().send_push(push)
    except PushTokenRejectedError as error:
        _record_failure(push, "token_rejected", error)
        delete_token(session_id, push.token)
    except PushUnavailableError as error:
        _record_failure(push, "unavailable", error)
        raise current_task.retry(exc=error, countdown=error.retry_after_seconds) from error
    except PushError as error:
        _record_failure(push, "refused", error)


def _build_push(session_id: UUID, message: PushMessage) -> Push | None:
    device_token = db.session.get(DeviceToken, session_id)
    if device_token is None:
        return None
    token = device_token.call_token if isinstance(message, CallMessage) else device_token.push_token
    return Push(platform=device_token.platform, token=token, message=message) if token else None


def _record_failure(push: Push, reason: str, error: PushError) -> None:
    labels = {"platform": push.platform.value, "kind": push.message.kind, "reason": reason}
    push_failure_counter.labels(**labels).inc()
    logger.warning("push_failed", error=str(error), **labels)
