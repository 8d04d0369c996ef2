import pytest
from prometheus_client import REGISTRY

from kalitka.core.database import commit_transaction
from kalitka.core.localization import Language
from kalitka.integrations.push.sender import (
    AlertMessage,
    PushError,
    PushTokenRejectedError,
    PushUnavailableError,
)
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert
from tests.support.push import list_messages, register_device


def build_alert(channel=AlertChannel.EVENTS):
    return Alert(
        type=AlertType.CAMERA_EVENT,
        channel=channel,
        title="Porch",
        body={Language.EN: "Motion", Language.RU: "Движение"},
        data={"cameraId": "porch"},
    )


@pytest.fixture
def recipient_client(stranger_client):
    register_device(stranger_client)
    return stranger_client


@pytest.fixture
def commit_alert(app, recipient_client):
    def send_and_commit(**options):
        with app.app_context():
            send_alert(build_alert(**options), [recipient_client.caller.user_id])
            commit_transaction()

    return send_and_commit


def test_alert_data_includes_its_type(commit_alert, push_sender):
    commit_alert()

    assert push_sender.alerts[0].data == {"type": "camera_event", "cameraId": "porch"}


@pytest.mark.parametrize(("language", "expected_body"), [("en", "Motion"), ("ru", "Движение")])
def test_alert_is_in_the_users_current_language(
    recipient_client, commit_alert, push_sender, language, expected_body
):
    recipient_client.patch("/me", json={"language": language})

    commit_alert()

    assert [(alert.title, alert.body) for alert in push_sender.alerts] == [("Porch", expected_body)]


def test_alert_does_not_reach_other_users(holder_client, commit_alert, push_sender):
    register_device(holder_client)

    commit_alert()

    assert list_messages(push_sender, holder_client, AlertMessage) == []


def test_alert_is_not_sent_without_a_commit(app, recipient_client, push_sender):
    with app.app_context():
        send_alert(build_alert(), [recipient_client.caller.user_id])

    assert push_sender.pushes == []


@pytest.mark.parametrize(
    ("toggle", "silenced_channel"),
    [("notifyCalls", "calls"), ("notifyEvents", "events"), ("notifyBarrier", "barrier")],
)
def test_toggle_silences_only_its_channel(
    recipient_client, commit_alert, push_sender, toggle, silenced_channel
):
    recipient_client.patch("/me", json={toggle: False})

    for channel in AlertChannel:
        commit_alert(channel=channel)

    assert {alert.channel for alert in push_sender.alerts} == set(AlertChannel) - {silenced_channel}


def test_alert_goes_to_the_latest_token(recipient_client, commit_alert, push_sender):
    register_device(recipient_client, pushToken="replacement")

    commit_alert()

    assert [push.token for push in push_sender.pushes] == ["replacement"]


def test_transient_failure_is_retried(commit_alert, push_sender):
    push_sender.queued_errors.append(PushUnavailableError("503"))

    commit_alert()

    assert len(push_sender.alerts) == 1


def test_rejected_android_token_is_deleted_for_calls_too(
    recipient_client, commit_alert, push_sender
):
    register_device(recipient_client, platform="android", pushToken="fcm", callToken="fcm")
    push_sender.queued_errors.append(PushTokenRejectedError("404"))

    commit_alert()

    assert not any(recipient_client.get("/device-token").json.values())


def test_refused_push_is_not_retried(commit_alert, push_sender):
    push_sender.queued_errors.append(PushError("403"))

    commit_alert()

    assert push_sender.pushes == []


def test_refused_push_keeps_its_token(recipient_client, commit_alert, push_sender):
    push_sender.queued_errors.append(PushError("403"))

    commit_alert()

    assert recipient_client.get("/device-token").json["hasPushToken"] is True


def test_failed_push_is_counted(commit_alert, push_sender):
    labels = {"platform": "ios", "kind": "alert", "reason": "refused"}
    initial_count = REGISTRY.get_sample_value("kalitka_push_failures_total", labels) or 0
    push_sender.queued_errors.append(PushError("403"))

    commit_alert()

    assert REGISTRY.get_sample_value("kalitka_push_failures_total", labels) == initial_count + 1
