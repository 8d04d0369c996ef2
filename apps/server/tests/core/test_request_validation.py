import pytest


def test_invalid_field_is_named_with_its_error_type(anonymous_client):
    response = anonymous_client.post("/auth/code", json={"phone": "12345"})

    assert (response.status_code, response.json["fields"]) == (422, {"phone": "invalid_phone"})


def test_validation_error_does_not_echo_the_input(stranger_client):
    response = stranger_client.post("/accounts/link", json={"password": "secret-password"})

    assert response.status_code == 422
    assert "secret-password" not in response.text


def test_form_body_is_refused(anonymous_client):
    assert anonymous_client.post("/auth/code", data={"phone": "+79123456789"}).status_code == 415


def test_malformed_json_is_refused(stranger_client):
    response = stranger_client.patch("/me", data="{", content_type="application/json")

    assert response.status_code == 400


def test_oversized_body_is_refused(stranger_client):
    assert stranger_client.patch("/me", json={"name": "a" * 70_000}).status_code == 413


@pytest.mark.parametrize("name", ["a\x00b", "a\ud800b"], ids=["nul", "surrogate"])
def test_unstorable_text_is_refused(stranger_client, name):
    assert stranger_client.patch("/me", json={"name": name}).status_code == 422


def test_unknown_route_has_the_error_body(anonymous_client):
    assert anonymous_client.get("/unknown").json["code"] == "not_found"
