from functools import partial

import pytest

from kalitka.core.clock import get_current_time
from kalitka.integrations.operator.events import BarrierAccessAttempted


@pytest.fixture
def scan_plate(simulator, contract):
    return partial(simulator.scan_plate, contract.contract_no)


@pytest.fixture
def send_barrier_event(simulator, contract):
    """Report a passage whatever credentials the operator holds now."""

    def send_event(plate, operator=contract.operator, **overrides):
        fields = {
            "occurred_at": get_current_time(),
            "event_id": "scripted-event",
            "door_id": contract.door_ids["barrier"],
            "plate": plate,
            "direction": "in",
            "is_emergency_vehicle": False,
            "opened": True,
        }
        event = BarrierAccessAttempted(**fields | overrides)
        assert simulator.send_event(operator, event).status == 204

    return send_event
