import pytest

from tests.support.responses import list_values


def list_call_ids(client, **query):
    return list_values(client, "/calls", "id", **query)


@pytest.fixture
def missed_call(call, advance_clock):
    advance_clock(seconds=60)
    return call


@pytest.fixture
def door_camera(holder_client, door):
    cameras = holder_client.list_items("/cameras")
    return next(camera for camera in cameras if camera["doorId"] == door["id"])


def test_history_pages_across_addresses_newest_first(
    holder_client, contract, neighbour_contract, start_call
):
    holder_client.link_contract(neighbour_contract)
    contracts = (contract, neighbour_contract, contract, contract, neighbour_contract)
    expected_ids = [start_call(contract_no=item.contract_no).id for item in contracts][::-1]

    cursor = holder_client.get("/calls?limit=2").json["nextCursor"]

    assert list_call_ids(holder_client, limit=2) == expected_ids[:2]
    assert list_call_ids(holder_client, limit=2, cursor=cursor) == expected_ids[2:4]


def test_history_filters_by_address(holder_client, address, neighbour_contract, call, start_call):
    holder_client.link_contract(neighbour_contract)
    start_call(contract_no=neighbour_contract.contract_no)

    assert list_call_ids(holder_client, addressId=address["id"]) == [call.id]


def test_history_filters_by_state(holder_client, missed_call, start_call):
    start_call()

    assert list_call_ids(holder_client, state="missed") == [missed_call.id]


def test_history_excludes_a_neighbours_calls(neighbour_client, call):
    assert list_call_ids(neighbour_client) == []


def test_history_of_a_user_without_addresses_is_empty(stranger_client, call):
    assert list_call_ids(stranger_client) == []


def test_neighbour_cannot_filter_by_the_address(neighbour_client, address):
    assert neighbour_client.get(f"/calls?addressId={address['id']}").status_code == 404


def test_neighbour_cannot_read_the_call(neighbour_client, call):
    assert neighbour_client.get(call.url).status_code == 404


@pytest.mark.parametrize("action", ["accept", "open"])
def test_history_names_who_answered(holder_client, member_client, family_call, action):
    member_client.patch("/me", json={"name": "Anna"})

    member_client.post(f"{family_call.url}/{action}")

    [record] = holder_client.list_items("/calls")
    assert record["answeredBy"] == member_client.user_id
    assert record["answerer"] == {
        "name": "Anna",
        "phone": member_client.phone,
        "isCurrentUser": False,
    }


def test_new_call_refreshes_the_history(holder_client, start_call, socket_events):
    start_call()

    assert socket_events.list_changed_resources(holder_client) == ["calls"]


def test_call_links_to_the_camera_at_its_door(holder_client, missed_call, door_camera):
    assert holder_client.get(missed_call.url).json["archiveCameraId"] == door_camera["id"]


def test_call_at_a_door_without_a_camera_has_no_archive(holder_client, start_call):
    result = holder_client.post(f"{start_call('gate').url}/decline").json

    assert result["archiveCameraId"] is None


def test_call_older_than_the_cameras_retention_has_no_archive(holder_client, call, advance_clock):
    advance_clock(days=8)

    assert holder_client.get(call.url).json["archiveCameraId"] is None


def test_member_gets_no_link_to_an_unshared_camera(member_client, missed_call):
    assert member_client.get(missed_call.url).json["archiveCameraId"] is None


def test_member_gets_a_link_to_a_shared_camera(
    member_client, missed_call, door_camera, share_cameras
):
    share_cameras(door_camera)

    assert member_client.get(missed_call.url).json["archiveCameraId"] == door_camera["id"]
