from datetime import datetime

import pytest

from dev.simulator.schemas import OperatorMode
from kalitka.calls.tasks import end_expired_calls
from kalitka.integrations.operator.events import CallEndReason


def get_outcome(client, call):
    result = client.get(call.url).json
    return result["state"], result["endReason"]


@pytest.fixture
def send_heartbeats(holder_client, answered_call, advance_clock):
    def send_for_duration(duration_seconds):
        for _ in range(duration_seconds // 10):
            advance_clock(seconds=10)
            holder_client.post(f"{answered_call.url}/heartbeat")

    return send_for_duration


def test_end_keeps_the_call_answered(holder_client, answered_call):
    holder_client.post(f"{answered_call.url}/end")

    assert get_outcome(holder_client, answered_call) == ("answered", "hung_up")


def test_end_hangs_up_the_panel(holder_client, answered_call, simulator):
    holder_client.post(f"{answered_call.url}/end")

    assert not simulator.get_call(answered_call.external_id).is_active


def test_repeated_end_changes_nothing(holder_client, answered_call):
    first_result = holder_client.post(f"{answered_call.url}/end").json

    assert holder_client.post(f"{answered_call.url}/end").json == first_result


def test_end_succeeds_while_the_operator_is_down(holder_client, answered_call, contract, simulator):
    simulator.set_mode(contract.operator, OperatorMode.DOWN)

    assert holder_client.post(f"{answered_call.url}/end").json["endReason"] == "hung_up"


@pytest.mark.parametrize("action", ["end", "heartbeat"])
def test_action_before_accept_is_refused(holder_client, call, action):
    assert holder_client.post(f"{call.url}/{action}").json["code"] == "call_not_answered"


@pytest.mark.parametrize("action", ["end", "heartbeat"])
def test_action_by_another_phone_is_refused(holder_client, member_client, answered_call, action):
    expected_call = holder_client.get(answered_call.url).json

    response = member_client.post(f"{answered_call.url}/{action}")

    assert response.json["code"] == "call_already_answered"
    assert holder_client.get(answered_call.url).json == expected_call


def test_panel_hang_up_while_ringing_marks_the_call_missed(holder_client, call, simulator):
    simulator.end_call(call.external_id)

    assert get_outcome(holder_client, call) == ("missed", "panel_hung_up")


def test_panel_hang_up_after_accept_keeps_the_call_answered(
    holder_client, answered_call, simulator
):
    simulator.end_call(answered_call.external_id)

    assert get_outcome(holder_client, answered_call) == ("answered", "panel_hung_up")


def test_answer_on_the_handset_ends_the_call_as_answered(holder_client, call, simulator):
    simulator.end_call(call.external_id, CallEndReason.ANSWERED_ON_HANDSET)

    assert get_outcome(holder_client, call) == ("answered", "answered_on_handset")


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_outcome"), [(50, ("ringing", None)), (60, ("missed", "timeout"))]
)
def test_ring_times_out_after_60_seconds_without_a_worker(
    holder_client, call, advance_clock, elapsed_seconds, expected_outcome
):
    advance_clock(seconds=elapsed_seconds)

    assert get_outcome(holder_client, call) == expected_outcome


def test_timed_out_call_ends_at_its_deadline(holder_client, call, advance_clock):
    advance_clock(hours=1)

    [result] = holder_client.list_items("/calls", state="missed")

    started_at, ended_at = (datetime.fromisoformat(result[key]) for key in ("startedAt", "endedAt"))
    assert (ended_at - started_at).total_seconds() == 60


def test_timed_out_call_is_not_active(holder_client, call, advance_clock):
    advance_clock(seconds=60)

    assert holder_client.list_items("/calls/active") == []


def test_timed_out_call_cannot_be_accepted(holder_client, call, advance_clock):
    advance_clock(seconds=60)

    assert holder_client.post(f"{call.url}/accept").json["code"] == "call_ended"


def test_sweep_announces_the_timeout_once_on_every_phone(
    holder_client, member_client, family_call, advance_clock, list_call_events
):
    advance_clock(seconds=60)

    end_expired_calls()
    end_expired_calls()

    for client in (holder_client, member_client):
        [event] = list_call_events(client)
        assert (event["state"], event["isRinging"]) == ("missed", False)


def test_sweep_hangs_up_the_panel(answered_call, simulator, advance_clock):
    advance_clock(seconds=20)

    end_expired_calls()

    assert not simulator.get_call(answered_call.external_id).is_active


def test_call_ends_20_seconds_after_the_last_heartbeat(
    holder_client, answered_call, send_heartbeats, advance_clock
):
    send_heartbeats(30)

    advance_clock(seconds=20)

    assert get_outcome(holder_client, answered_call) == ("answered", "connection_lost")


def test_late_heartbeat_does_not_resume_the_call(holder_client, answered_call, advance_clock):
    advance_clock(seconds=20)

    result = holder_client.post(f"{answered_call.url}/heartbeat").json

    assert result["endReason"] == "connection_lost"


@pytest.mark.parametrize(("talk_seconds", "expected_reason"), [(160, None), (180, "talk_limit")])
def test_heartbeats_extend_the_call_up_to_three_minutes(
    holder_client, answered_call, send_heartbeats, talk_seconds, expected_reason
):
    send_heartbeats(talk_seconds)

    assert get_outcome(holder_client, answered_call) == ("answered", expected_reason)
