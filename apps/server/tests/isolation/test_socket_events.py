"""Who receives each socket event. A `resource.changed` event is named by its resource."""

import pytest
from sqlalchemy import insert

from kalitka.auth.models import DeviceSession
from kalitka.integrations.operator import events
from kalitka.realtime.events import Resource, SocketEvent
from tests.support.actors import RESIDENTS, Actor
from tests.support.push import get_call_token, get_push_token
from tests.support.storage import execute_statement
from tests.support.webhooks import build_event, post_webhook, sign_event

HOLDER = {Actor.HOLDER}
MEMBER = {Actor.MEMBER}

# The cause is a request of the holder or a webhook.
EVENT_TABLE = [
    (SocketEvent.CALL_UPDATED, events.CallStarted, RESIDENTS),
    (SocketEvent.CALL_UPDATED, events.CallEnded, RESIDENTS),
    (SocketEvent.CALL_UPDATED, "POST /calls/{call_id}/accept", RESIDENTS),
    (SocketEvent.ACCESS_REVOKED, "PATCH /family/{member_id}", MEMBER),
    (SocketEvent.ACCESS_REVOKED, "DELETE /family/{member_id}", MEMBER),
    (SocketEvent.ACCESS_REVOKED, "DELETE /accounts/{account_id}", RESIDENTS),
    (SocketEvent.SESSION_REVOKED, "POST /auth/sign-out", HOLDER),
    (Resource.ACCOUNTS, "POST /accounts/link", HOLDER),
    (Resource.ACCOUNTS, events.ContractChanged, RESIDENTS),
    (Resource.ADDRESSES, "PATCH /addresses/{address_id}", HOLDER),
    (Resource.ADDRESSES, events.DoorStatusChanged, RESIDENTS | {Actor.NEIGHBOUR}),
    (Resource.BARRIER_LOG, events.BarrierAccessAttempted, RESIDENTS),
    (Resource.CALLS, "POST /calls/{call_id}/open", RESIDENTS),
    (Resource.CAMERAS, "PATCH /cameras/{floor_camera_id}", HOLDER),
    (Resource.CAMERAS, events.CameraStatusChanged, HOLDER),
    (Resource.DOORS, "POST /doors/{door_id}/open", HOLDER),
    (Resource.DOORS, events.DoorOpened, HOLDER),
    (Resource.EVENTS, events.CameraEventDetected, HOLDER),
    (Resource.EXPORTS, "POST /exports", HOLDER),
    (Resource.FACES, "POST /faces", HOLDER),
    (Resource.FACES, "DELETE /faces/{member_face_id}", RESIDENTS),
    (Resource.FAMILY, "POST /family", HOLDER),
    (Resource.PASSES, "POST /passes", HOLDER),
    (Resource.PASSES, "POST /guest/{link_token}", HOLDER),
    (Resource.PROFILE, "PATCH /me", HOLDER),
    (Resource.SESSIONS, "POST /auth/verify", HOLDER),
    (Resource.VEHICLES, "POST /vehicles", HOLDER),
]


@pytest.fixture
def sockets(app, household, connect_socket):
    """Each device's socket. The signed-out device connected before it signed out."""
    signed_out_client = household.clients[Actor.SIGNED_OUT_DEVICE]
    caller = signed_out_client.caller
    execute_statement(
        app, insert(DeviceSession).values(id=caller.session_id, user_id=caller.user_id)
    )
    sockets = {
        actor: connect_socket({"token": client.access_token})
        for actor, client in household.clients.items()
        if actor is not Actor.ANONYMOUS
    }
    signed_out_client.post("/auth/sign-out")
    read_event_names(sockets)
    return sockets


def read_event_names(sockets):
    return {
        actor: {event["args"][0].get("resource", event["name"]) for event in socket.get_received()}
        for actor, socket in sockets.items()
    }


def trigger_cause(household, cause, **event_fields):
    if isinstance(cause, str):
        household.send_request(cause)
    else:
        event = build_event(household, cause, **event_fields)
        post_webhook(household.clients[Actor.ANONYMOUS], sign_event(event))


def test_every_event_has_a_row():
    expected_names = {*SocketEvent, *Resource} - {SocketEvent.RESOURCE_CHANGED}

    assert {event_name for event_name, _cause, _actors in EVENT_TABLE} == expected_names


@pytest.mark.parametrize(("event_name", "cause", "expected_actors"), EVENT_TABLE)
def test_event_reaches_only_its_audience(household, sockets, event_name, cause, expected_actors):
    trigger_cause(household, cause)

    received = read_event_names(sockets)
    assert {actor for actor in received if event_name in received[actor]} == expected_actors
    assert {actor for actor in received if received[actor]} <= RESIDENTS | expected_actors


@pytest.mark.parametrize("cause", [events.CameraEventDetected, events.CameraStatusChanged])
def test_shared_cameras_event_reaches_only_its_viewers(household, sockets, cause):
    trigger_cause(household, cause, camera_id=household.contract.camera_ids["floor"])

    received = read_event_names(sockets)
    assert {actor for actor in received if received[actor]} == RESIDENTS | {Actor.NEIGHBOUR}


def test_event_without_recipients_is_not_broadcast(household, sockets):
    household.send_request("POST /auth/sign-out")
    read_event_names(sockets)

    trigger_cause(household, events.CameraEventDetected)

    assert not any(read_event_names(sockets).values())


@pytest.mark.parametrize(
    ("cause", "expected_actors"),
    [
        (events.CallStarted, RESIDENTS),
        (events.CallEnded, RESIDENTS),
        (events.BarrierAccessAttempted, RESIDENTS),
        (events.CameraEventDetected, HOLDER),
        (events.DoorOpened, HOLDER),
    ],
)
def test_push_reaches_only_its_audience(
    household, push_sender, advance_clock, cause, expected_actors
):
    # The alerts of the household's earlier events suppress new ones for ten minutes.
    advance_clock(minutes=10)

    trigger_cause(household, cause)

    tokens = {push.token for push in push_sender.pushes}
    assert expected_actors == {
        actor
        for actor, client in household.clients.items()
        if actor is not Actor.ANONYMOUS
        and tokens & {get_push_token(client), get_call_token(client)}
    }
