"""Sends every row of the access table as every actor."""

import re

import pytest

from tests.support.access_table import API_ENDPOINTS, ENDPOINTS
from tests.support.actors import OTHER_USERS, PUBLIC, Actor
from tests.support.endpoints import OPENAPI_OPERATIONS, get_operation_id, get_view_name
from tests.support.storage import dump_database, list_changed_tables

HOLDER_VALUE_NAMES = {
    "camera_id",
    "event_id",
    "export_id",
    "face_id",
    "link_token",
    "member_id",
    "opening_id",
    "pass_code",
    "pass_id",
    "session_id",
    "vehicle_id",
}
HOUSEHOLD_VALUE_NAMES = HOLDER_VALUE_NAMES | {
    "account_id",
    "address_id",
    "answered_call_id",
    "call_id",
    "contract_no",
    "guest_name",
    "guest_plate",
    "holder_id",
    "holder_phone",
    "member_face_id",
    "member_phone",
    "second_address_id",
    "vehicle_plate",
}
VISIBLE_VALUE_NAMES = {
    Actor.MEMBER: HOUSEHOLD_VALUE_NAMES - HOLDER_VALUE_NAMES,
    Actor.HOLDER: HOUSEHOLD_VALUE_NAMES,
}
ALLOWED_WRITES = [
    (endpoint, actor)
    for endpoint in ENDPOINTS
    for actor in Actor
    if endpoint.method != "GET" and actor not in endpoint.policy
]
OTHER_USERS_WRITES = [
    (endpoint, actor)
    for endpoint, actor in ALLOWED_WRITES
    if endpoint.policy != PUBLIC and actor in OTHER_USERS
]

pytestmark = pytest.mark.usefixtures("household_files")


def find_disclosed_names(household, endpoint, response):
    """Name the household's values that the response contains and the request did not."""
    return {
        name
        for name in HOUSEHOLD_VALUE_NAMES
        if re.search(rf"(?<![\w.]){re.escape(household.values[name])}\b", response.text)
        and f"{{{name}}}" not in repr(endpoint)
    }


def list_household_rows(dump, household, ignored_phone):
    owner_names = ("holder_id", "session_id", "account_id", "address_id")
    owner_ids = [household.values[name] for name in owner_names]
    rows = [str(row) for table_rows in dump.values() for row in table_rows]
    return [
        row
        for row in rows
        if any(owner_id in row for owner_id in owner_ids) and ignored_phone not in row
    ]


def test_every_operation_has_a_row(app, household):
    operation_ids = {get_operation_id(app, household, endpoint) for endpoint in API_ENDPOINTS}

    assert operation_ids == set(OPENAPI_OPERATIONS)


def test_every_route_has_a_row(app, household):
    view_names = {get_view_name(app, household, endpoint) for endpoint in ENDPOINTS}

    assert view_names == set(app.view_functions)


@pytest.mark.parametrize("endpoint", [row for row in ENDPOINTS if row.policy], ids=str)
def test_request_without_access_is_refused(household, endpoint):
    statuses = {
        actor: endpoint.send_request(household, actor).status_code for actor in endpoint.policy
    }

    assert statuses == endpoint.policy


@pytest.mark.parametrize("endpoint", [row for row in ENDPOINTS if row.method == "GET"], ids=str)
def test_read_with_access_succeeds(household, endpoint):
    actors = [actor for actor in Actor if actor not in endpoint.policy]

    statuses = {actor: endpoint.send_request(household, actor).status_code for actor in actors}

    assert statuses == dict.fromkeys(actors, 200)


@pytest.mark.parametrize(("endpoint", "actor"), ALLOWED_WRITES, ids=str)
def test_write_with_access_succeeds(household, endpoint, actor):
    response = endpoint.send_request(household, actor)

    assert response.status_code < 400, response.text


def test_refused_requests_have_no_effect(app, household, simulator, push_sender):
    for endpoint in ENDPOINTS:
        for actor in endpoint.policy:
            endpoint.send_request(household, actor)

    assert list_changed_tables(app, household.dump) == set()
    assert simulator.list_door_commands() == list(household.simulator_state.door_commands)
    assert list(push_sender.pushes) == []


@pytest.mark.parametrize(("endpoint", "actor"), OTHER_USERS_WRITES, ids=str)
def test_write_by_another_user_leaves_the_household_unchanged(app, household, endpoint, actor):
    # A revoked member who deletes their profile also deletes their entry in the family list.
    actor_phone = household.clients[actor].phone
    previous_rows = list_household_rows(household.dump, household, actor_phone)

    endpoint.send_request(household, actor)

    assert list_household_rows(dump_database(app), household, actor_phone) == previous_rows


@pytest.mark.parametrize("actor", Actor)
def test_responses_disclose_exactly_what_the_actor_may_see(household, actor):
    disclosed_names = set()

    for endpoint in API_ENDPOINTS:
        if endpoint.method == "GET" or actor in endpoint.policy:
            response = endpoint.send_request(household, actor)
            disclosed_names |= find_disclosed_names(household, endpoint, response)

    assert disclosed_names == VISIBLE_VALUE_NAMES.get(actor, set())
