"""Crashes at the worst moment: the operator has the open command and has not answered yet."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.simulator.schemas import OperatorMode
from tests.support.deployment import wait_until
from tests.support.doors import open_door
from tests.support.responses import read_error

IDEMPOTENCY_KEY = "interrupted-tap"


@pytest.fixture
def pending_open(deployment, resident, operator_request_paths):
    """The future response to a request that the first web instance is handling."""
    client = resident.client.pin_to(deployment.server.web[0])
    deployment.simulator.set_mode(resident.contract.operator, OperatorMode.HANGING)
    with ThreadPoolExecutor() as executor:
        future = executor.submit(open_door, client, resident.door, IDEMPOTENCY_KEY)
        wait_until(lambda: any(path.endswith("/open") for path in operator_request_paths))
        yield future


def test_repeat_after_a_web_crash_sends_no_second_command(deployment, resident, pending_open):
    killed_web, other_web = deployment.server.web
    killed_web.kill()
    deployment.simulator.set_mode(resident.contract.operator, OperatorMode.NORMAL)

    response = open_door(resident.client.pin_to(other_web), resident.door, IDEMPOTENCY_KEY)

    assert read_error(response) == (502, "door_result_unknown")
    assert len(deployment.list_door_commands(resident)) == 1


def test_opened_door_is_reported_although_postgresql_crashed(deployment, resident, pending_open):
    deployment.infrastructure.postgresql.kill()
    deployment.simulator.set_mode(resident.contract.operator, OperatorMode.NORMAL)

    assert pending_open.result().json["result"] == "opened"
