from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from dev.push_stubs import StubResponse
from kalitka.integrations.push.apns import ApnsSender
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
def send_message(apns_settings):
    sender = ApnsSender(apns_settings)
    return lambda message, token="a1b2": sender.send_push(
        Push(platform=PushPlatform.IOS, token=token, message=message)
    )


def get_apns_headers(request):
    return {name: value for name, value in request.headers.items() if name.startswith("apns-")}


def get_provider_tokens(server):
    return [
        request.headers["authorization"].removeprefix("bearer ") for request in server.push_requests
    ]


def test_call_is_a_voip_push_that_is_not_stored(apns_server, send_message):
    send_message(CALL_MESSAGE)

    assert get_apns_headers(apns_server.push_requests[0]) == {
        "apns-push-type": "voip",
        "apns-topic": "app.kalitka.voip",
        "apns-priority": "10",
        "apns-expiration": "0",
    }


def test_call_payload_is_the_call_library_event(apns_server, send_message):
    send_message(CALL_MESSAGE)

    assert apns_server.push_requests[0].json == {"incomingCall": EXPECTED_CALL_EVENT}


def test_alert_is_sent_to_the_app_topic(apns_server, send_message):
    send_message(ALERT_MESSAGE)

    assert get_apns_headers(apns_server.push_requests[0]) == {
        "apns-push-type": "alert",
        "apns-topic": "app.kalitka",
        "apns-priority": "10",
    }


def test_alert_payload_carries_data_in_the_body_key(apns_server, send_message):
    send_message(ALERT_MESSAGE)

    assert apns_server.push_requests[0].json == {
        "aps": {
            "alert": {"title": "Missed call", "body": "Entrance 2"},
            "sound": "default",
            "thread-id": "calls",
        },
        "body": {"type": "missed_call"},
    }


def test_silent_message_is_a_background_push(apns_server, send_message):
    send_message(SILENT_MESSAGE)

    [request] = apns_server.push_requests
    assert request.headers["apns-push-type"] == "background"
    assert request.headers["apns-priority"] == "5"
    assert request.json == {"aps": {"content-available": 1}, "body": SILENT_MESSAGE.data}


def test_device_token_is_escaped_in_the_path(apns_server, send_message):
    send_message(ALERT_MESSAGE, token="a/b?c")

    assert apns_server.push_requests[0].path == "/3/device/a%2Fb%3Fc"


def test_provider_token_is_signed_with_the_team_key(apns_server, apns_key, send_message):
    send_message(ALERT_MESSAGE)

    [token] = get_provider_tokens(apns_server)
    public_key = jwt.Key.load(apns_key.public_key(), "ES256")
    assert jwt.decode(token, public_key, ["ES256"])["iss"] == "TEAM123456"
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_replaced_between_20_and_60_minutes(
    apns_server, send_message, time_machine, elapsed_minutes, expected_token_count
):
    send_message(ALERT_MESSAGE)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=elapsed_minutes))

    send_message(ALERT_MESSAGE)

    assert len(set(get_provider_tokens(apns_server))) == expected_token_count


@pytest.mark.parametrize(
    ("status", "reason", "expected_error_class"),
    [
        (400, "BadDeviceToken", PushTokenRejectedError),
        (410, "ExpiredToken", PushTokenRejectedError),
        (410, "Unregistered", PushTokenRejectedError),
        (429, "TooManyRequests", PushUnavailableError),
        (500, "InternalServerError", PushUnavailableError),
        (503, "Shutdown", PushUnavailableError),
        (400, "DeviceTokenNotForTopic", PushError),
        (403, "InvalidProviderToken", PushError),
        (404, None, PushError),
    ],
)
def test_error_response_is_classified(
    apns_server, send_message, status, reason, expected_error_class
):
    apns_server.push_response = StubResponse(status, {"reason": reason})

    with pytest.raises(PushError) as error_info:
        send_message(ALERT_MESSAGE)

    assert error_info.type is expected_error_class


def test_refused_connection_is_transient(apns_server, send_message):
    apns_server.shutdown()
    apns_server.server_close()

    with pytest.raises(PushUnavailableError):
        send_message(ALERT_MESSAGE)


def test_pushes_from_parallel_threads_all_arrive(apns_server, send_message):
    with ThreadPoolExecutor(max_workers=32) as executor:
        list(executor.map(send_message, [CALL_MESSAGE] * 500))

    assert len(apns_server.push_requests) == 500
