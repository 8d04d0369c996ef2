from collections import Counter
from functools import partial

import pytest

from kalitka.auth.models import DeviceSession
from kalitka.authorization.caller import Caller, issue_access_token
from kalitka.core.database import db
from tests.support.concurrency import run_in_parallel
from tests.support.responses import read_error


@pytest.fixture
def fifty_access_tokens(app, holder_client):
    with app.app_context():
        sessions = [DeviceSession(user_id=holder_client.caller.user_id) for _ in range(50)]
        db.session.add_all(sessions)
        db.session.commit()
        return [issue_access_token(Caller(session.user_id, session.id)) for session in sessions]


def test_accept_answers_the_call_on_this_phone(holder_client, call):
    result = holder_client.post(f"{call.url}/accept").json

    assert result["state"] == "answered"
    assert (result["isAnsweredHere"], result["isRinging"], result["endedAt"]) == (True, False, None)


def test_fifty_parallel_accepts_have_one_winner(anonymous_client, fifty_access_tokens, call):
    def accept_call(token):
        headers = {"Authorization": f"Bearer {token}"}
        return anonymous_client.post(f"{call.url}/accept", headers=headers).status_code

    statuses = run_in_parallel([partial(accept_call, token) for token in fifty_access_tokens])

    assert Counter(statuses) == {200: 1, 409: 49}


def test_second_accept_by_another_member_is_refused(holder_client, member_client, family_call):
    holder_client.post(f"{family_call.url}/accept")

    response = member_client.post(f"{family_call.url}/accept")

    assert read_error(response) == (409, "call_already_answered")


def test_second_accept_by_the_winners_other_phone_is_refused(holder_tablet_client, answered_call):
    assert holder_tablet_client.post(f"{answered_call.url}/accept").status_code == 409


def test_repeated_accept_by_the_winning_phone_succeeds(holder_client, call):
    first_response = holder_client.post(f"{call.url}/accept")

    second_response = holder_client.post(f"{call.url}/accept")

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_accept_stops_the_other_phones(holder_client, member_client, family_call, list_call_events):
    holder_client.post(f"{family_call.url}/accept")

    [event] = list_call_events(member_client)
    assert (event["isRinging"], event["isAnsweredHere"]) == (False, False)
    assert event["answeredBy"] == holder_client.user_id


def test_accept_after_the_panel_hung_up_is_refused(holder_client, call, simulator):
    simulator.end_call(call.external_id)

    response = holder_client.post(f"{call.url}/accept")

    assert read_error(response) == (409, "call_ended")


@pytest.mark.parametrize("action", ["accept", "decline", "end", "heartbeat", "open"])
def test_neighbour_cannot_act_on_the_call(holder_client, neighbour_client, call, action):
    response = neighbour_client.post(f"{call.url}/{action}")

    assert response.status_code == 404
    assert holder_client.get(call.url).json["isRinging"] is True
