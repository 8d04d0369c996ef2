import pytest

from tests.support.push import get_call_token, register_device

BOTH_TOKENS = {"hasPushToken": True, "hasCallToken": True}
NO_TOKENS = {"hasPushToken": False, "hasCallToken": False}


def test_new_session_has_no_tokens(stranger_client):
    assert stranger_client.get("/device-token").json == NO_TOKENS


def test_registered_tokens_are_reported(stranger_client):
    register_device(stranger_client)

    assert stranger_client.get("/device-token").json == BOTH_TOKENS


def test_null_token_keeps_the_registered_one(stranger_client):
    register_device(stranger_client)

    assert register_device(stranger_client, callToken=None).json == BOTH_TOKENS


def test_tokens_move_to_the_next_user_of_the_phone(holder_client, stranger_client):
    register_device(holder_client)

    register_device(stranger_client, callToken=get_call_token(holder_client))

    assert holder_client.get("/device-token").json == NO_TOKENS
    assert stranger_client.get("/device-token").json == BOTH_TOKENS


def test_null_token_does_not_match_another_phone(holder_client, stranger_client):
    register_device(holder_client, pushToken=None)

    register_device(stranger_client, pushToken=None)

    assert holder_client.get("/device-token").json["hasCallToken"] is True


@pytest.mark.parametrize("token", ["", "with space", "a" * 1025], ids=["empty", "space", "long"])
def test_malformed_token_is_refused(stranger_client, token):
    response = register_device(stranger_client, pushToken=token)

    assert (response.status_code, list(response.json["fields"])) == (422, ["pushToken"])
