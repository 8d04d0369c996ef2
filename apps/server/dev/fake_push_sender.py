import structlog

from kalitka.integrations.push.sender import AlertMessage, Push, PushError

logger = structlog.get_logger()


class FakePushSender:
    """Records and logs pushes instead of sending them to APNs or FCM."""

    def __init__(self) -> None:
        self.pushes: list[Push] = []
        # Each attempt raises and removes the first error, until none is left.
        self.queued_errors: list[PushError] = []

    @property
    def alerts(self) -> list[AlertMessage]:
        return [push.message for push in self.pushes if isinstance(push.message, AlertMessage)]

    def send_push(self, push: Push) -> None:
        if self.queued_errors:
            raise self.queued_errors.pop(0)
        self.pushes.append(push)
        logger.info(
            "push_recorded", platform=push.platform.value, **push.message.model_dump(mode="json")
        )

    def reset(self) -> None:
        self.pushes.clear()
        self.queued_errors.clear()
