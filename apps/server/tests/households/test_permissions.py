import pytest

from tests.support.access import post_face, post_invitation, post_pass, post_vehicle
from tests.support.responses import read_error

HOLDER_REQUESTS = [
    ("GET", "/family?addressId={address_id}"),
    ("PATCH", "/family/{member_id}"),
    ("DELETE", "/family/{member_id}"),
    ("GET", "/passes?addressId={address_id}"),
    ("GET", "/passes/{pass_id}"),
    ("GET", "/passes/{pass_id}/uses"),
    ("DELETE", "/passes/{pass_id}"),
    ("GET", "/vehicles?addressId={address_id}"),
    ("DELETE", "/vehicles/{vehicle_id}"),
]


@pytest.mark.parametrize(("method", "url_template"), HOLDER_REQUESTS)
def test_member_cannot_manage_access(
    member_client, address, member, guest_pass, vehicle, method, url_template
):
    url = url_template.format(
        address_id=address["id"],
        member_id=member["id"],
        pass_id=guest_pass["id"],
        vehicle_id=vehicle["id"],
    )
    request = {"method": method, "json": {"cameraIds": []} if method == "PATCH" else None}

    assert read_error(member_client.open(url, **request)) == (403, "holder_only")


@pytest.mark.parametrize("post_grant", [post_invitation, post_pass, post_vehicle])
def test_member_cannot_grant_access(member_client, address, post_grant):
    assert read_error(post_grant(member_client, address)) == (403, "holder_only")


@pytest.mark.parametrize("path", ["/family", "/passes", "/vehicles"])
def test_members_unfiltered_list_omits_the_holders_grants(member_client, guest_pass, vehicle, path):
    assert member_client.list_items(path) == []


@pytest.mark.parametrize("path", ["/faces", "/barrier-log", "/door-log"])
def test_neighbour_cannot_list_the_address(neighbour_client, address, path):
    assert neighbour_client.get(f"{path}?addressId={address['id']}").status_code == 404


def test_face_cannot_be_enrolled_at_another_buildings_door(
    holder_client, address, stranger_client, simulator
):
    other_address = stranger_client.link_contract(simulator.create_contract(building="other"))

    response = post_face(holder_client, other_address["doors"][0], addressId=address["id"])

    assert response.status_code == 404
