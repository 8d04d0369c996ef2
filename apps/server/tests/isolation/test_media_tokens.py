from uuid import UUID

import pytest

from tests.support.access_table import ENDPOINTS_BY_NAME, MEDIA_ENDPOINTS
from tests.support.actors import PRIVATE, Actor
from tests.support.endpoints import MediaEndpoint

FLOOR_SNAPSHOT = ENDPOINTS_BY_NAME["GET /media/cameras/{floor_camera_id}/snapshot.jpg"]

pytestmark = pytest.mark.usefixtures("household_files")


def replace_id(url, old_id, new_id):
    assert UUID(old_id).hex in url
    return url.replace(UUID(old_id).hex, UUID(new_id).hex)


def test_signature_covers_the_resource(household, anonymous_client):
    url = FLOOR_SNAPSHOT.build_url(household, Actor.HOLDER)

    url = replace_id(url, household.values["floor_camera_id"], household.values["camera_id"])

    assert anonymous_client.get(url).status_code == 404


def test_signature_covers_the_session(household, anonymous_client):
    url = FLOOR_SNAPSHOT.build_url(household, Actor.SIGNED_OUT_DEVICE)
    session_id = household.clients[Actor.SIGNED_OUT_DEVICE].session_id

    url = replace_id(url, session_id, household.values["session_id"])

    assert anonymous_client.get(url).status_code == 404


def test_signature_covers_the_resource_type(household, anonymous_client):
    endpoint = MediaEndpoint("calls", "camera_id", "snapshot.jpg", PRIVATE)

    url = endpoint.build_url(household, Actor.HOLDER).replace("/calls/", "/cameras/")

    assert anonymous_client.get(url).status_code == 404


def test_holder_cannot_see_a_members_face_photo(household):
    endpoint = MediaEndpoint("faces", "member_face_id", "photo.jpg", PRIVATE)

    assert endpoint.send_request(household, Actor.HOLDER).status_code == 404


@pytest.mark.parametrize("endpoint", MEDIA_ENDPOINTS, ids=str)
def test_cached_media_is_refused_to_a_revoked_member(household, endpoint):
    endpoint.send_request(household, Actor.HOLDER)

    assert endpoint.send_request(household, Actor.REVOKED_MEMBER).status_code == 404


@pytest.mark.parametrize("endpoint", MEDIA_ENDPOINTS, ids=str)
def test_shared_caches_may_not_store_media(household, endpoint):
    cache_control = endpoint.send_request(household, Actor.HOLDER).cache_control

    assert cache_control.private or cache_control.no_store
