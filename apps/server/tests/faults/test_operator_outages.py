from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from dev.simulator.schemas import OperatorMode
from kalitka.core.settings import OperatorId
from tests.support.access import create_pass, revoke_pass
from tests.support.deployment import wait_until
from tests.support.doors import open_door
from tests.support.responses import read_error

FAILURE_MODES = [OperatorMode.HANGING, OperatorMode.GARBAGE, OperatorMode.DOWN]
# Several times the size of the database pool.
BLOCKED_OPEN_COUNT = 8


def test_other_operator_opens_doors_while_one_hangs(deployment, resident, operator_request_paths):
    web = deployment.server.web[0]
    other_resident = deployment.create_resident(OperatorId.OP_B)
    deployment.simulator.set_mode(OperatorId.OP_A, OperatorMode.HANGING)
    open_path = f"/operators/opA/doors/{resident.contract.door_ids['entrance']}/open"

    with ThreadPoolExecutor(BLOCKED_OPEN_COUNT) as executor:
        send_open = partial(open_door, resident.client.pin_to(web), resident.door)
        blocked_opens = [executor.submit(send_open) for _ in range(BLOCKED_OPEN_COUNT)]
        wait_until(lambda: operator_request_paths.count(open_path) == BLOCKED_OPEN_COUNT)

        response = open_door(other_resident.client.pin_to(web), other_resident.door)

        assert response.status_code == 200
        assert not any(future.done() for future in blocked_opens)
        deployment.simulator.set_mode(OperatorId.OP_A, OperatorMode.DOWN)


@pytest.mark.parametrize(
    ("mode", "expected_code"),
    [(OperatorMode.GARBAGE, "door_result_unknown"), (OperatorMode.DOWN, "panel_unreachable")],
)
def test_only_the_failed_operators_doors_fail(deployment, resident, mode, expected_code):
    other_resident = deployment.create_resident(OperatorId.OP_B)

    deployment.simulator.set_mode(OperatorId.OP_A, mode)

    assert read_error(resident.open_door()) == (502, expected_code)
    assert other_resident.open_door().status_code == 200


@pytest.mark.parametrize("mode", FAILURE_MODES)
def test_revocation_is_resent_while_the_other_operator_fails(deployment, resident, mode):
    other_resident = deployment.create_resident(OperatorId.OP_B)
    guest_pass = create_pass(other_resident.client, other_resident.address, type="door")
    for operator in OperatorId:
        deployment.simulator.set_mode(operator, OperatorMode.DOWN)
    create_pass(resident.client, resident.address)
    revoke_pass(other_resident.client, guest_pass)

    deployment.simulator.set_mode(OperatorId.OP_A, mode)
    deployment.simulator.set_mode(OperatorId.OP_B, OperatorMode.NORMAL)

    wait_until(lambda: guest_pass["code"] not in deployment.list_operator_codes())


def test_hang_up_is_resent_after_the_operator_recovers(deployment, resident):
    call = deployment.start_call(resident)
    deployment.simulator.set_mode(OperatorId.OP_A, OperatorMode.DOWN)
    resident.client.post(f"{call.url}/decline")
    assert deployment.is_panel_connected(call.external_id)

    deployment.simulator.set_mode(OperatorId.OP_A, OperatorMode.NORMAL)

    wait_until(lambda: not deployment.is_panel_connected(call.external_id))
