"""Each crash happens once, under traffic, and each test then checks one guarantee."""

from contextlib import closing
from dataclasses import dataclass

import pytest

from dev.simulator.schemas import OperatorMode
from kalitka.core.settings import OperatorId
from tests.support.access import create_pass, revoke_pass
from tests.support.deployment import wait_for_event_delivery, wait_until
from tests.support.remote_devices import AppSocket
from tests.support.traffic import ResidentTraffic, run_traffic, wait_for_complete_round

RESIDENT_COUNT = 3


def kill_web_process(deployment):
    deployment.server.web[0].kill_children()


def kill_workers_and_beat(deployment):
    for service in (*deployment.server.workers.values(), deployment.server.beat):
        service.kill()


def kill_postgresql(deployment):
    deployment.infrastructure.postgresql.kill()


def kill_redis(deployment):
    deployment.infrastructure.redis.kill()


@dataclass(frozen=True)
class Crash:
    traffic: list[ResidentTraffic]
    socket: AppSocket
    unconfirmed_revocation: dict


def revoke_pass_during_operator_outage(deployment):
    resident = deployment.create_resident(OperatorId.OP_B)
    guest_pass = create_pass(resident.client, resident.address, type="door")
    deployment.simulator.set_mode(OperatorId.OP_B, OperatorMode.DOWN)
    assert revoke_pass(resident.client, guest_pass)["syncStatus"] == "revoking"
    return guest_pass


@pytest.fixture(
    scope="module", params=[kill_web_process, kill_workers_and_beat, kill_postgresql, kill_redis]
)
def crash(request, running_deployment):
    deployment = running_deployment
    traffic = [ResidentTraffic(deployment) for _ in range(RESIDENT_COUNT)]
    client = deployment.create_resident().client.pin_to(deployment.server.web[0])
    with closing(AppSocket(client)) as socket:
        wait_for_event_delivery(socket)
        guest_pass = revoke_pass_during_operator_outage(deployment)
        with run_traffic(traffic):
            wait_for_complete_round(traffic)
            assert all(source.opening_ids and source.revoked_passes for source in traffic)
            try:
                request.param(deployment)
                wait_for_complete_round(traffic)
            finally:
                deployment.restore()
            wait_for_complete_round(traffic)
        deployment.simulator.retry_webhooks()
        yield Crash(traffic, socket, guest_pass)


def test_acknowledged_writes_are_stored(running_deployment, crash):
    def select_values(statement):
        return set(running_deployment.run_query(statement))

    opening_ids = select_values("SELECT id::text FROM door_openings")
    pass_ids = select_values("SELECT id::text FROM guest_passes")
    revoked_pass_ids = select_values("SELECT id::text FROM guest_passes WHERE state = 'revoked'")
    external_call_ids = select_values("SELECT external_id FROM calls")

    for source in crash.traffic:
        assert source.opening_ids <= opening_ids
        assert source.pass_ids <= pass_ids
        assert {guest_pass["id"] for guest_pass in source.revoked_passes} <= revoked_pass_ids
        assert source.external_call_ids <= external_call_ids


def test_no_tap_sends_a_second_command(running_deployment, crash):
    for source in crash.traffic:
        commands = running_deployment.list_door_commands(source.resident)
        idempotency_keys = running_deployment.run_query(
            "SELECT DISTINCT idempotency_key FROM door_openings WHERE id = ANY(%s)",
            [command.command_id for command in commands],
        )

        assert len(source.opening_ids) <= len(commands) == len(idempotency_keys)


def test_every_revocation_reaches_the_operator(running_deployment, crash):
    revoked_passes = [guest_pass for item in crash.traffic for guest_pass in item.revoked_passes]
    codes = {guest_pass["code"] for guest_pass in (crash.unconfirmed_revocation, *revoked_passes)}

    wait_until(lambda: codes.isdisjoint(running_deployment.list_operator_codes()))


def test_every_call_ends_at_its_deadline(running_deployment, crash):
    call_ids = [call_id for source in crash.traffic for call_id in source.external_call_ids]

    running_deployment.expire_calls()

    wait_until(
        lambda: not running_deployment.run_query("SELECT 1 FROM calls WHERE ended_at IS NULL")
    )
    wait_until(lambda: not any(map(running_deployment.is_panel_connected, call_ids)))


def test_socket_receives_events_again(crash):
    wait_for_event_delivery(crash.socket)


def test_door_opens_after_the_restart(crash, resident):
    assert resident.open_door().status_code == 200
