"""Counters are filled through the limiter's strategy, which spares thousands of requests."""

import limits
import pytest

from kalitka.core.errors import RateLimitError
from kalitka.core.rate_limits import limit_by_key, limiter
from tests.support.access import INVITED_PHONE
from tests.support.access_table import ENDPOINTS, ENDPOINTS_BY_NAME
from tests.support.actors import OPERATOR_ONLY, PUBLIC, Actor
from tests.support.endpoints import get_view_name
from tests.support.storage import list_changed_tables

CLIENT_ADDRESS = "127.0.0.1"
USER = "{holder_id}"
SESSION = "{session_id}"
PASS = "{pass_id}"
CONTRACT = "opA/{unlinked_contract_no}"

LIMIT_TABLE = [
    ("POST /auth/code", "10/hour", INVITED_PHONE),
    ("POST /auth/code", "20/day", INVITED_PHONE),
    ("POST /auth/code", "300/hour", CLIENT_ADDRESS),
    ("POST /auth/verify", "1000/hour", CLIENT_ADDRESS),
    ("POST /auth/refresh", "1200/minute", SESSION),
    ("POST /accounts/link-code", "10/hour", USER),
    ("POST /accounts/link-code", "5/hour", CONTRACT),
    ("POST /accounts/link-code", "15/day", CONTRACT),
    ("POST /accounts/link", "10/10 minutes", USER),
    ("POST /accounts/link", "50/day", USER),
    ("POST /accounts/link", "20/hour", CONTRACT),
    ("POST /doors/{door_id}/open", "60/minute", USER),
    ("POST /calls/{call_id}/open", "60/minute", USER),
    ("POST /calls/{call_id}/video", "60/minute", USER),
    ("POST /calls/{answered_call_id}/audio", "60/minute", USER),
    ("GET /cameras/{camera_id}/recordings", "240/minute", USER),
    ("GET /cameras/{camera_id}/event-markers", "240/minute", USER),
    ("POST /exports", "60/hour", USER),
    ("POST /family", "30/day", USER),
    ("POST /family", "5/day", f"{USER}/{INVITED_PHONE}"),
    ("POST /faces", "20/hour", USER),
    ("POST /faces", "50/day", USER),
    ("POST /passes", "200/day", USER),
    ("POST /vehicles", "100/day", USER),
    ("GET /media/calls/{call_id}/live.jpg", "180/minute", SESSION),
    ("GET /media/cameras/{camera_id}/live/index.m3u8", "1200/minute", SESSION),
    ("GET /media/cameras/{camera_id}/archive/{chunk}.mp4", "300/minute", USER),
    ("GET /media/exports/{export_id}/clip.mp4", "120/minute", USER),
    ("GET /media/faces/{face_id}/photo.jpg", "60/minute", USER),
    ("GET /guest/{link_token}", "600/minute", CLIENT_ADDRESS),
    ("GET /guest/{link_token}", "60/minute", PASS),
    ("POST /guest/{link_token}", "600/minute", CLIENT_ADDRESS),
    ("POST /guest/{link_token}", "10/minute", PASS),
    ("POST /guest/{link_token}", "200/day", PASS),
]

pytestmark = pytest.mark.usefixtures("household_files")


@pytest.fixture
def exhaust_limit(app, household):
    def fill_counter(endpoint_name, limit, key_template):
        view_name = get_view_name(app, household, ENDPOINTS_BY_NAME[endpoint_name])
        item = limits.parse(limit)
        key = key_template.format_map(household.values)
        assert limiter.limiter.hit(item, key, view_name, cost=item.amount)

    return fill_counter


@pytest.mark.parametrize(("endpoint_name", "limit", "key_template"), LIMIT_TABLE)
def test_request_over_the_limit_is_refused_without_effect(
    app, household, exhaust_limit, endpoint_name, limit, key_template
):
    exhaust_limit(endpoint_name, limit, key_template)

    assert household.send_request(endpoint_name).status_code == 429
    assert list_changed_tables(app, household.dump) == set()


def test_every_signed_in_route_is_limited_per_session(app, household, exhaust_limit):
    endpoint_names = {
        get_view_name(app, household, endpoint): str(endpoint)
        for endpoint in ENDPOINTS
        if endpoint.policy not in (PUBLIC, OPERATOR_ONLY)
    }.values()
    for name in endpoint_names:
        exhaust_limit(name, "1200/minute", SESSION)

    assert {household.send_request(name).status_code for name in endpoint_names} == {429}


def test_refusal_states_when_to_retry(household, exhaust_limit):
    exhaust_limit("POST /doors/{door_id}/open", "60/minute", USER)

    response = household.send_request("POST /doors/{door_id}/open")

    assert response.json["code"] == "rate_limited"
    assert 0 < response.json["retryAfterSeconds"] == int(response.headers["Retry-After"]) <= 61


def test_one_users_limit_does_not_block_another(household, exhaust_limit):
    exhaust_limit("POST /doors/{door_id}/open", "60/minute", USER)

    assert household.send_request("POST /doors/{door_id}/open", Actor.MEMBER).status_code == 200


def test_one_routes_limit_does_not_block_the_door(household, exhaust_limit):
    exhaust_limit("GET /media/events/{event_id}/thumbnail.jpg", "1200/minute", SESSION)

    assert household.send_request("POST /doors/{door_id}/open").status_code == 200


def test_refused_code_requests_do_not_exhaust_the_phones_limit(anonymous_client, advance_clock):
    for _ in range(12):
        anonymous_client.post("/auth/code", json={"phone": INVITED_PHONE})
    advance_clock(seconds=60)

    assert anonymous_client.post("/auth/code", json={"phone": INVITED_PHONE}).status_code == 200


def test_successful_block_counts_when_failures_are_exempt(app):
    with app.test_request_context():
        with limit_by_key("1/minute", "key", count_failures=False):
            pass

        with pytest.raises(RateLimitError), limit_by_key("1/minute", "key", count_failures=False):
            pass
