"""Visible notifications, in each user's language and subject to each user's toggles."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from kalitka.auth.models import DeviceSession
from kalitka.authorization.recipients import Ids
from kalitka.core.database import db
from kalitka.core.localization import Language, LocalizedText
from kalitka.core.task_queue import celery, enqueue_task
from kalitka.integrations.push.sender import AlertMessage
from kalitka.notifications.delivery import deliver_push
from kalitka.notifications.models import DeviceToken
from kalitka.users.models import User


class AlertType(StrEnum):
    """Selects the screen that a tap opens."""

    MISSED_CALL = "missed_call"
    CAMERA_EVENT = "camera_event"
    BARRIER_EVENT = "barrier_event"
    GUEST_ARRIVED = "guest_arrived"
    FAMILY_JOINED = "family_joined"


class AlertChannel(StrEnum):
    """Selects the user's toggle and the Android notification channel."""

    CALLS = "calls"
    EVENTS = "events"
    BARRIER = "barrier"
    ACCESS = "access"


CHANNEL_TOGGLES = {
    AlertChannel.CALLS: User.notify_calls,
    AlertChannel.EVENTS: User.notify_events,
    AlertChannel.BARRIER: User.notify_barrier,
}


@dataclass(frozen=True, kw_only=True)
class Alert:
    """A plain string, such as a door's name, is the same in every language."""

    type: AlertType
    channel: AlertChannel
    title: LocalizedText | str
    body: LocalizedText | str
    data: Mapping[str, UUID | str]


def send_alert(alert: Alert, user_ids: Ids) -> None:
    """Push `alert` to the phones of `user_ids` when the current transaction commits."""
    statement = (
        select(DeviceToken.session_id, User.language)
        .join_from(DeviceToken, DeviceSession)
        .join(User)
        .where(User.id.in_(user_ids), DeviceToken.push_token.is_not(None))
    )
    if alert.channel in CHANNEL_TOGGLES:
        statement = statement.where(CHANNEL_TOGGLES[alert.channel])
    for session_id, language in db.session.execute(statement):
        enqueue_task(deliver_alert, session_id, _build_message(alert, language).model_dump())


@celery.task(default_retry_delay=30, max_retries=5)
def deliver_alert(session_id: UUID, message: dict[str, object]) -> None:
    deliver_push(session_id, AlertMessage.model_validate(message))


def _build_message(alert: Alert, language: Language) -> AlertMessage:
    return AlertMessage(
        title=_localize_text(alert.title, language),
        body=_localize_text(alert.body, language),
        channel=alert.channel.value,
        data={"type": alert.type.value} | {key: str(value) for key, value in alert.data.items()},
    )


def _localize_text(text: LocalizedText | str, language: Language) -> str:
    return text if isinstance(text, str) else text[language]
