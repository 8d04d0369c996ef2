import json
from urllib.parse import parse_qs

import jwt
import pytest

from dev.push_stubs import ACCESS_TOKEN, StubResponse
from kalitka.integrations.push.fcm import FcmSender
from kalitka.integrations.push.sender import (
    Push,
    PushError,
    PushPlatform,
    PushTokenRejectedError,
    PushUnavailableError,
)
from tests.integrations.push.messages import (
    ALERT_MESSAGE,
    CALL_MESSAGE,
    EXPECTED_CALL_EVENT,
    SILENT_MESSAGE,
)


@pytest.fixture
def send_message(fcm_settings):
    sender = FcmSender(fcm_settings)
    return lambda message: sender.send_push(
        Push(platform=PushPlatform.ANDROID, token="device:token", message=message)
    )


def get_sent_message(server):
    return server.push_requests[0].json["message"]


def test_message_is_addressed_to_the_project_and_device(fcm_server, send_message):
    send_message(ALERT_MESSAGE)

    assert fcm_server.push_requests[0].path == "/v1/projects/kalitka-test/messages:send"
    assert get_sent_message(fcm_server)["token"] == "device:token"


def test_call_has_high_priority_and_a_short_time_to_live(fcm_server, send_message):
    send_message(CALL_MESSAGE)

    assert get_sent_message(fcm_server)["android"] == {"priority": "HIGH", "ttl": "5s"}


def test_call_data_is_the_call_library_event(fcm_server, send_message):
    send_message(CALL_MESSAGE)

    data = get_sent_message(fcm_server)["data"]
    assert data["messageType"] == "incomingCall"
    assert json.loads(data["incomingCall"]) == EXPECTED_CALL_EVENT


def test_alert_uses_the_data_keys_of_expo_notifications(fcm_server, send_message):
    send_message(ALERT_MESSAGE)

    assert get_sent_message(fcm_server)["data"] == {
        "title": "Missed call",
        "message": "Entrance 2",
        "channelId": "calls",
        "body": '{"type": "missed_call"}',
    }


def test_silent_message_has_no_displayable_key(fcm_server, send_message):
    send_message(SILENT_MESSAGE)

    assert get_sent_message(fcm_server)["data"] == {"body": json.dumps(SILENT_MESSAGE.data)}


def test_access_token_is_requested_with_the_messaging_scope(fcm_server, fcm_key, send_message):
    send_message(ALERT_MESSAGE)

    [assertion] = parse_qs(fcm_server.oauth_requests[0].body.decode())["assertion"]
    public_key = jwt.Key.load(fcm_key.public_key(), "RS256")
    claims = jwt.decode(assertion, public_key, ["RS256"], {"verify_aud": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


def test_access_token_is_reused(fcm_server, send_message):
    send_message(ALERT_MESSAGE)
    send_message(ALERT_MESSAGE)

    assert len(fcm_server.oauth_requests) == 1
    assert fcm_server.push_requests[1].headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"


def test_failed_access_token_request_is_transient(fcm_server, send_message):
    fcm_server.oauth_response = StubResponse(400, {"error": "invalid_grant"})

    with pytest.raises(PushUnavailableError):
        send_message(ALERT_MESSAGE)


@pytest.mark.parametrize(
    ("status", "detail", "expected_error_class"),
    [
        (404, {"errorCode": "UNREGISTERED"}, PushTokenRejectedError),
        (400, {"fieldViolations": [{"field": "message.token"}]}, PushTokenRejectedError),
        (429, {"errorCode": "QUOTA_EXCEEDED"}, PushUnavailableError),
        (503, {"errorCode": "UNAVAILABLE"}, PushUnavailableError),
        (400, {"errorCode": "INVALID_ARGUMENT"}, PushError),
        (403, {"errorCode": "SENDER_ID_MISMATCH"}, PushError),
        (404, "not an object", PushError),
    ],
)
def test_error_response_is_classified(
    fcm_server, send_message, status, detail, expected_error_class
):
    fcm_server.push_response = StubResponse(status, {"error": {"details": [detail]}})

    with pytest.raises(PushError) as error_info:
        send_message(ALERT_MESSAGE)

    assert error_info.type is expected_error_class


def test_retry_after_header_is_reported(fcm_server, send_message):
    fcm_server.push_response = StubResponse(429, headers={"Retry-After": "12"})

    with pytest.raises(PushUnavailableError) as error_info:
        send_message(ALERT_MESSAGE)

    assert error_info.value.retry_after_seconds == 12
