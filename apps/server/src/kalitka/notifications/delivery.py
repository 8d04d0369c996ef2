"""Delivery of one push to one phone."""

from uuid import UUID

import structlog
from celery import Signature, current_task
from prometheus_client import Counter

from kalitka.core.background import run_in_background
from kalitka.core.database import db, release_connection, run_after_commit
from kalitka.core.task_queue import publish_signature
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

URGENT_RETRY_DELAY_SECONDS = 1

logger = structlog.get_logger()
push_failure_counter = Counter(
    "kalitka_push_failures", "Failed push attempts.", ["platform", "kind", "reason"]
)


def send_urgent_push(
    device_token: DeviceToken, message: PushMessage, retry: "Signature[None]"
) -> None:
    """Send `message` from this process after the commit, so it needs neither Redis nor a worker.

    After a transient failure it enqueues `retry`, a task that calls `deliver_push`.
    """
    push = _build_push(device_token, message)
    if push is None:
        return
    session_id = device_token.session_id

    def send_or_enqueue_retry() -> None:
        try:
            _send_push(session_id, push)
        except PushUnavailableError as error:
            publish_signature(
                retry, delay_seconds=error.retry_after_seconds or URGENT_RETRY_DELAY_SECONDS
            )

    # Each push has its own thread, so that a slow one delays no other.
    run_after_commit(lambda: run_in_background(send_or_enqueue_retry))


def deliver_push(session_id: UUID, message: PushMessage) -> None:
    """Send `message` from inside a task, and retry that task after a transient failure.

    The token is read at each attempt, so a phone that has signed out since receives nothing.
    """
    device_token = db.session.get(DeviceToken, session_id)
    release_connection()
    push = _build_push(device_token, message) if device_token else None
    if push is None:
        return
    try:
        _send_push(session_id, push)
    except PushUnavailableError as error:
        raise current_task.retry(exc=error, countdown=error.retry_after_seconds) from error


def _build_push(device_token: DeviceToken, message: PushMessage) -> Push | None:
    token = device_token.call_token if isinstance(message, CallMessage) else device_token.push_token
    return Push(platform=device_token.platform, token=token, message=message) if token else None


def _send_push(session_id: UUID, push: Push) -> None:
    """Make one attempt. Raise `PushUnavailableError` if another may succeed."""
    try:
        get_push_sender().send_push(push)
    except PushTokenRejectedError as error:
        _record_failure(push, "token_rejected", error)
        delete_token(session_id, push.token)
    except PushUnavailableError as error:
        _record_failure(push, "unavailable", error)
        raise
    except PushError as error:
        _record_failure(push, "refused", error)


def _record_failure(push: Push, reason: str, error: PushError) -> None:
    labels = {"platform": push.platform.value, "kind": push.message.kind, "reason": reason}
    push_failure_counter.labels(**labels).inc()
    logger.warning("push_failed", error=str(error), **labels)
