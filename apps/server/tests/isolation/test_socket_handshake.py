import pytest

from tests.support.actors import Actor


def test_access_token_connects(household, connect_socket):
    assert connect_socket({"token": household.clients[Actor.HOLDER].access_token}).is_connected()


@pytest.mark.parametrize(
    "auth", [None, "token", {"token": None}, {"token": 1}, {"token": "a.b.c"}, {"token": "\ud800"}]
)
def test_malformed_handshake_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_refresh_token_is_refused(household, connect_socket):
    token = household.clients[Actor.HOLDER].refresh_token

    assert not connect_socket({"token": token}).is_connected()


def test_expired_token_is_refused(household, connect_socket, advance_clock):
    token = household.clients[Actor.HOLDER].access_token

    advance_clock(minutes=15)

    assert not connect_socket({"token": token}).is_connected()


def test_signed_out_device_is_refused(household, connect_socket):
    token = household.clients[Actor.SIGNED_OUT_DEVICE].access_token

    assert not connect_socket({"token": token}).is_connected()
