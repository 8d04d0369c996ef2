import pytest

from dev.simulator.media.connection import STUB_ANSWER_SDP
from dev.simulator.schemas import OperatorMode
from kalitka.integrations.operator.schemas import JPEG_SIGNATURE, MAX_SDP_LENGTH
from tests.support.responses import read_error
from tests.support.sdp import (
    AUDIO_OFFER,
    AUDIO_SECTION,
    SESSION_SECTION,
    VIDEO_OFFER,
    VIDEO_SECTION,
)

OFFERS = [("video", VIDEO_OFFER), ("audio", AUDIO_OFFER)]


def list_connections(simulator, call):
    sessions = simulator.get_call(call.external_id).media_sessions
    return [(str(session.peer_id), session.kind) for session in sessions]


def test_every_ringing_phone_gets_video(holder_client, member_client, family_call):
    for client in (holder_client, member_client):
        response = client.post(f"{family_call.url}/video", json=VIDEO_OFFER)

        assert response.json == {"sdp": STUB_ANSWER_SDP}


def test_audio_before_accept_is_refused(holder_client, call):
    response = holder_client.post(f"{call.url}/audio", json=AUDIO_OFFER)

    assert read_error(response) == (409, "call_not_answered")


@pytest.mark.parametrize(("kind", "offer"), OFFERS)
def test_winning_phone_gets_media(holder_client, answered_call, simulator, kind, offer):
    holder_client.post(f"{answered_call.url}/{kind}", json=offer)

    assert list_connections(simulator, answered_call) == [(holder_client.session_id, kind)]


@pytest.mark.parametrize(("kind", "offer"), OFFERS)
def test_other_phone_gets_no_media_after_accept(holder_tablet_client, answered_call, kind, offer):
    response = holder_tablet_client.post(f"{answered_call.url}/{kind}", json=offer)

    assert response.json["code"] == "call_already_answered"


@pytest.mark.parametrize(("kind", "offer"), OFFERS)
def test_ended_call_has_no_media(holder_client, answered_call, kind, offer):
    holder_client.post(f"{answered_call.url}/end")

    response = holder_client.post(f"{answered_call.url}/{kind}", json=offer)

    assert response.json["code"] == "call_ended"


def test_neighbour_gets_no_video(neighbour_client, call):
    assert neighbour_client.post(f"{call.url}/video", json=VIDEO_OFFER).status_code == 404


@pytest.mark.parametrize(
    "sections",
    [
        pytest.param(VIDEO_SECTION + AUDIO_SECTION, id="audio section"),
        pytest.param(f"{VIDEO_SECTION} {AUDIO_SECTION}", id="indented audio section"),
        pytest.param(VIDEO_SECTION * 2, id="two video sections"),
        pytest.param(VIDEO_SECTION.replace("recvonly", "sendrecv"), id="sends video"),
        pytest.param("", id="no section"),
    ],
)
def test_video_offer_must_only_receive_video(holder_client, call, sections):
    response = holder_client.post(f"{call.url}/video", json={"sdp": SESSION_SECTION + sections})

    assert (response.status_code, response.json["fields"]) == (422, {"sdp": "invalid_offer"})


def test_audio_offer_must_have_only_audio(holder_client, answered_call):
    offer = {"sdp": SESSION_SECTION + AUDIO_SECTION + VIDEO_SECTION}

    assert holder_client.post(f"{answered_call.url}/audio", json=offer).status_code == 422


def test_oversized_offer_is_refused(holder_client, call):
    offer = {"sdp": VIDEO_OFFER["sdp"].ljust(MAX_SDP_LENGTH + 1)}

    response = holder_client.post(f"{call.url}/video", json=offer)

    assert response.json["fields"] == {"sdp": "string_too_long"}


def test_call_that_the_panel_no_longer_has_is_reported_as_ended(holder_client, send_call_started):
    send_call_started()
    [call] = holder_client.list_items("/calls")

    response = holder_client.post(f"/calls/{call['id']}/video", json=VIDEO_OFFER)

    assert read_error(response) == (409, "call_ended")


def test_failed_negotiation_leaves_the_call_ringing(holder_client, call, contract, simulator):
    simulator.set_mode(contract.operator, OperatorMode.DOWN)

    assert holder_client.post(f"{call.url}/video", json=VIDEO_OFFER).status_code == 502
    assert holder_client.get(call.url).json["isRinging"] is True


def test_accept_closes_the_video_of_the_other_phones(
    holder_client, member_client, family_call, simulator
):
    for client in (holder_client, member_client):
        client.post(f"{family_call.url}/video", json=VIDEO_OFFER)

    holder_client.post(f"{family_call.url}/accept")

    assert list_connections(simulator, family_call) == [(holder_client.session_id, "video")]


def test_decline_closes_the_video_of_that_user(member_client, family_call, simulator):
    member_client.post(f"{family_call.url}/video", json=VIDEO_OFFER)

    member_client.post(f"{family_call.url}/decline")

    assert list_connections(simulator, family_call) == []


def test_live_snapshot_is_an_uncached_jpeg(holder_client, anonymous_client, call):
    response = anonymous_client.get(holder_client.get(call.url).json["liveSnapshotUrl"])

    assert response.data.startswith(JPEG_SIGNATURE)
    assert response.headers["Cache-Control"] == "no-store"


def test_live_snapshot_url_stops_working_when_the_call_ends(holder_client, anonymous_client, call):
    url = holder_client.get(call.url).json["liveSnapshotUrl"]

    holder_client.post(f"{call.url}/decline")

    assert anonymous_client.get(url).status_code == 404
