import pytest

PHONE = "+79123456789"


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def refresh_token(client, token):
    return client.post("/auth/refresh", json={"refreshToken": token})


@pytest.fixture
def device(sign_in):
    return sign_in(PHONE)


@pytest.fixture
def second_device(sign_in):
    return sign_in(PHONE)


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_fifteen_minutes(
    anonymous_client, device, advance_clock, age_minutes, expected_status
):
    advance_clock(minutes=age_minutes)

    assert get_profile(anonymous_client, device.access_token).status_code == expected_status


def test_refresh_token_works_after_a_year(anonymous_client, device, advance_clock):
    advance_clock(days=365)

    access_token = refresh_token(anonymous_client, device.refresh_token).json["accessToken"]

    assert get_profile(anonymous_client, access_token).status_code == 200


def test_refresh_token_is_not_an_access_token(anonymous_client, device):
    assert get_profile(anonymous_client, device.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(anonymous_client, device):
    assert refresh_token(anonymous_client, device.access_token).status_code == 401


def test_malformed_token_is_unauthorized(anonymous_client):
    assert get_profile(anonymous_client, "malformed").status_code == 401


def test_sign_out_revokes_the_access_token(anonymous_client, device):
    device.post("/auth/sign-out")

    assert get_profile(anonymous_client, device.access_token).status_code == 401


def test_sign_out_revokes_the_refresh_token(anonymous_client, device):
    device.post("/auth/sign-out")

    assert refresh_token(anonymous_client, device.refresh_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(device, second_device):
    device.post("/auth/sign-out")

    assert second_device.get("/me").status_code == 200


def test_session_list_starts_with_the_current_device(device, second_device):
    sessions = device.list_items("/sessions")

    assert [(session["id"], session["isCurrent"]) for session in sessions] == [
        (device.session_id, True),
        (second_device.session_id, False),
    ]


def test_remote_sign_out_is_announced_to_that_device(device, second_device, socket_events):
    device.delete(f"/sessions/{second_device.session_id}")

    assert socket_events.list_payloads(second_device, "session.revoked") == [{}]
    assert socket_events.list_payloads(device, "session.revoked") == []


def test_session_of_another_user_cannot_be_revoked(device, stranger_client):
    assert stranger_client.delete(f"/sessions/{device.session_id}").status_code == 404
