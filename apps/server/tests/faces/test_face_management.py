from tests.support.access import fetch_own_face
from tests.support.responses import list_values, read_error


def test_active_face_has_the_captured_photo(anonymous_client, face):
    response = anonymous_client.get(face["photoUrl"])

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")


def test_photo_is_not_cached(anonymous_client, face):
    assert anonymous_client.get(face["photoUrl"]).headers["Cache-Control"] == "no-store"


def test_delete_returns_the_state_to_none(holder_client, face):
    holder_client.delete(f"/faces/{face['id']}")

    deleted_face = fetch_own_face(holder_client)
    assert (deleted_face["state"], deleted_face["photoUrl"]) == ("none", None)


def test_deleted_face_does_not_open(holder_client, face, simulator, contract):
    holder_client.delete(f"/faces/{face['id']}")

    assert not simulator.scan_face(contract.contract_no)


def test_delete_erases_the_face_at_the_operator(holder_client, face, simulator):
    holder_client.delete(f"/faces/{face['id']}")

    assert simulator.list_faces() == []


def test_photo_is_gone_before_the_operator_confirms_the_delete(
    holder_client, anonymous_client, face, simulate_outage
):
    with simulate_outage():
        holder_client.delete(f"/faces/{face['id']}")

        assert anonymous_client.get(face["photoUrl"]).status_code == 404


def test_new_enrolment_has_a_new_photo_url(holder_client, face, enrol_face):
    holder_client.delete(f"/faces/{face['id']}")

    assert enrol_face(holder_client)["photoUrl"] not in (None, face["photoUrl"])


def test_holder_sees_a_members_face_without_its_photo(holder_client, member_face):
    listed_face = holder_client.list_items("/faces")[-1]

    assert listed_face == member_face | {"isCurrentUser": False, "photoUrl": None}


def test_member_does_not_see_the_holders_face(member_client, face):
    assert list_values(member_client, "/faces", "userId") == [member_client.user_id]


def test_holder_deletes_a_members_face(holder_client, member_face, simulator, contract):
    holder_client.delete(f"/faces/{member_face['id']}")

    assert not simulator.scan_face(contract.contract_no)


def test_members_deleted_face_leaves_the_holders_list(holder_client, member_client, member_face):
    member_client.delete(f"/faces/{member_face['id']}")

    assert list_values(holder_client, "/faces", "userId") == [holder_client.user_id]


def test_member_cannot_delete_the_holders_face(member_client, face):
    assert read_error(member_client.delete(f"/faces/{face['id']}")) == (403, "holder_only")


def test_neighbour_cannot_delete_a_face(neighbour_client, face):
    assert read_error(neighbour_client.delete(f"/faces/{face['id']}")) == (404, "not_found")
