from collections.abc import Mapping

from jwt import PyJWTError

from kalitka.core.production_settings import ProductionSettings, exit_with_invalid_settings
from kalitka.integrations.push.apns import ApnsSender
from kalitka.integrations.push.fcm import FcmSender
from kalitka.integrations.push.sender import Push, PushPlatform, PushSender


class PlatformPushSender:
    """Routes each push to the sender of its platform."""

    def __init__(self, senders: Mapping[PushPlatform, PushSender]) -> None:
        self._senders = senders

    def send_push(self, push: Push) -> None:
        self._senders[push.platform].send_push(push)


def create_push_sender(settings: ProductionSettings) -> PushSender:
    """Load both key files, or exit with the name of the variable whose file is unusable."""
    try:
        apns_sender = ApnsSender(settings.apns)
    except (OSError, ValueError, PyJWTError):
        exit_with_invalid_settings({"APNS__PRIVATE_KEY_FILE": "must be a readable .p8 key"})
    try:
        fcm_sender = FcmSender(settings.fcm)
    except (OSError, ValueError):
        exit_with_invalid_settings(
            {"FCM__SERVICE_ACCOUNT_FILE": "must be a readable service account key in JSON"}
        )
    return PlatformPushSender({PushPlatform.IOS: apns_sender, PushPlatform.ANDROID: fcm_sender})
