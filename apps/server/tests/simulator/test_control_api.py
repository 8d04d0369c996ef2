"""The wire format of the control routes that callers outside Python depend on."""

import httpx
import pytest


@pytest.fixture
def http_client(simulator_server):
    with httpx.Client(base_url=simulator_server.url) as client:
        yield client


def test_new_contract_returns_its_login(http_client):
    response = http_client.post("/control/contracts", json={"operator": "opB"})

    assert list(response.json()) == ["contractNo", "password"]


@pytest.mark.parametrize("query", ["phone=%2B79120000001", "phone=+79120000001"])
def test_sms_inbox_lists_one_phones_texts_newest_first(http_client, query):
    http_client.post("/control/sms", json={"phone": "+79120000001", "text": "first"})
    http_client.post("/control/sms", json={"phone": "+79120000002", "text": "other"})
    http_client.post("/control/sms", json={"phone": "+79120000001", "text": "second"})

    response = http_client.get(f"/control/sms?{query}")

    assert response.json() == [{"text": "second"}, {"text": "first"}]


def test_barrier_event_returns_whether_the_barrier_opened(http_client, contract):
    body = {
        "contractNo": contract.contract_no,
        "plate": "A123BC77",
        "direction": "out",
        "isEmergencyVehicle": True,
    }

    assert http_client.post("/control/barrier-events", json=body).json() == {"opened": True}


def test_unknown_door_key_is_refused_with_the_valid_keys(http_client, contract):
    body = {"contractNo": contract.contract_no, "door": "roof"}

    response = http_client.post("/control/calls", json=body)

    assert response.status_code == 404
    assert "entrance" in response.json()["message"]


def test_malformed_body_is_refused(http_client):
    assert http_client.post("/control/calls", content="{").status_code == 422
