import pytest

from kalitka.core.production_settings import ProductionSettings
from kalitka.integrations.push.platform_sender import create_push_sender
from kalitka.integrations.push.sender import Push, PushPlatform
from tests.integrations.push.messages import ALERT_MESSAGE


@pytest.mark.parametrize(
    ("platform", "expected_apns_count", "expected_fcm_count"),
    [(PushPlatform.IOS, 1, 0), (PushPlatform.ANDROID, 0, 1)],
)
def test_push_goes_to_the_service_of_its_platform(
    apns_server,
    apns_settings,
    fcm_server,
    fcm_settings,
    platform,
    expected_apns_count,
    expected_fcm_count,
):
    settings = ProductionSettings.model_construct(apns=apns_settings, fcm=fcm_settings)
    sender = create_push_sender(settings)

    sender.send_push(Push(platform=platform, token="a1b2", message=ALERT_MESSAGE))

    assert len(apns_server.push_requests) == expected_apns_count
    assert len(fcm_server.push_requests) == expected_fcm_count
