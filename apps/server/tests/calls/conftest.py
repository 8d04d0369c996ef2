import pytest

from kalitka.core.clock import get_current_time
from kalitka.integrations.operator.events import CallEnded, CallEndReason, CallStarted

SCRIPTED_CALL_ID = "scripted-call"


@pytest.fixture
def holder_tablet_client(holder_client, sign_in):
    """The holder's second device."""
    return sign_in(holder_client.phone)


@pytest.fixture
def send_call_started(holder_client, contract, simulator):
    def send_event(operator=contract.operator, **overrides):
        fields = {
            "occurred_at": get_current_time(),
            "call_id": SCRIPTED_CALL_ID,
            "door_id": contract.door_ids["entrance"],
            "contract_no": contract.contract_no,
            "address_id": contract.addresses[0].id,
        }
        assert simulator.send_event(operator, CallStarted(**fields | overrides)).status == 204

    return send_event


@pytest.fixture
def send_call_ended(holder_client, contract, simulator):
    def send_event(operator=contract.operator, **overrides):
        fields = {
            "occurred_at": get_current_time(),
            "call_id": SCRIPTED_CALL_ID,
            "reason": CallEndReason.HUNG_UP,
        }
        assert simulator.send_event(operator, CallEnded(**fields | overrides)).status == 204

    return send_event


@pytest.fixture
def list_call_events(socket_events):
    return lambda client: socket_events.list_payloads(client, "call.updated")
