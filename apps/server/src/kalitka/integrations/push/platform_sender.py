from collections.abc import Mapping

from kalitka.core.settings import ProductionSettings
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
    return PlatformPushSender(
        {PushPlatform.IOS: ApnsSender(settings.apns), PushPlatform.ANDROID: FcmSender(settings.fcm)}
    )
