from functools import partial
from unittest.mock import patch

from dev.simulator.schemas import OperatorMode
from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import celery
from kalitka.credentials.tasks import resend_credentials
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.errors import OperatorRejectedError, OperatorReplyError
from tests.support.access import (
    RESIDENT_PLATE,
    add_vehicle,
    create_pass,
    fetch_own_face,
    fetch_pass,
    revoke_pass,
    unlink_account,
)
from tests.support.responses import list_values


def test_pass_is_activating_until_the_operator_recovers(holder_client, address, simulate_outage):
    with simulate_outage():
        guest_pass = create_pass(holder_client, address)

    assert guest_pass["syncStatus"] == "activating"
    assert fetch_pass(holder_client, guest_pass)["syncStatus"] == "synced"


def test_code_created_during_an_outage_opens_afterwards(
    holder_client, address, simulate_outage, simulator, contract
):
    with simulate_outage():
        guest_pass = create_pass(holder_client, address)

    assert simulator.enter_code(contract.contract_no, guest_pass["code"])


def test_code_revoked_during_an_outage_stops_opening(
    holder_client, guest_pass, simulate_outage, simulator, contract
):
    with simulate_outage():
        assert revoke_pass(holder_client, guest_pass)["syncStatus"] == "revoking"

    assert not simulator.enter_code(contract.contract_no, guest_pass["code"])


def test_plate_deleted_during_an_outage_stops_opening(
    holder_client, vehicle, simulate_outage, simulator, contract
):
    with simulate_outage():
        holder_client.delete(f"/vehicles/{vehicle['id']}")
        assert list_values(holder_client, "/vehicles", "syncStatus") == ["revoking"]

    assert not simulator.scan_plate(contract.contract_no, RESIDENT_PLATE)


def test_face_deleted_during_an_outage_stops_opening(
    holder_client, face, simulate_outage, simulator, contract
):
    with simulate_outage():
        holder_client.delete(f"/faces/{face['id']}")
        assert fetch_own_face(holder_client)["syncStatus"] == "revoking"

    assert not simulator.scan_face(contract.contract_no)


def test_unlink_during_an_outage_revokes_every_credential(
    holder_client, address, guest_pass, vehicle, face, simulate_outage, simulator
):
    with simulate_outage():
        unlink_account(holder_client, address)

    assert simulator.list_credentials() == []


def test_garbled_reply_is_not_a_confirmation(holder_client, address, simulator, contract):
    simulator.set_mode(contract.operator, OperatorMode.GARBAGE)

    assert add_vehicle(holder_client, address)["syncStatus"] == "activating"


def test_unconfirmed_grant_is_still_revoked_at_the_operator(
    holder_client, address, simulator, contract
):
    simulator.set_mode(contract.operator, OperatorMode.GARBAGE)
    guest_pass = create_pass(holder_client, address)
    simulator.set_mode(contract.operator, OperatorMode.NORMAL)

    revoke_pass(holder_client, guest_pass)

    assert simulator.list_credentials() == []


def test_confirmation_of_a_grant_does_not_confirm_a_concurrent_revocation(
    holder_client, address, simulator, contract, interleave_actions
):
    def delete_vehicle_during_outage():
        simulator.set_mode(contract.operator, OperatorMode.DOWN)
        [vehicle] = holder_client.list_items("/vehicles")
        holder_client.delete(f"/vehicles/{vehicle['id']}")

    interleave_actions(
        partial(add_vehicle, holder_client, address),
        delete_vehicle_during_outage,
        pause_after=(OperatorClient, "put_credential"),
    )

    assert list_values(holder_client, "/vehicles", "syncStatus") == ["revoking"]


def test_expired_pass_is_not_shown_as_activating(
    holder_client, address, simulate_outage, advance_clock
):
    with simulate_outage():
        guest_pass = create_pass(holder_client, address)
        advance_clock(hours=2)

        assert fetch_pass(holder_client, guest_pass)["syncStatus"] == "synced"


def test_late_confirmation_refreshes_each_list(
    holder_client, address, face, simulate_outage, socket_events
):
    with simulate_outage():
        create_pass(holder_client, address)
        add_vehicle(holder_client, address)
        holder_client.delete(f"/faces/{face['id']}")
        socket_events.clear()

    resources = set(socket_events.list_changed_resources(holder_client))
    assert resources == {"passes", "vehicles", "faces"}


def test_rejected_credential_does_not_block_the_next(holder_client, address, operator_client):
    error = OperatorRejectedError("code=invalid_request")

    with patch.object(operator_client, "put_credential", side_effect=error) as put_credential:
        create_pass(holder_client, address, type="both")

    assert put_credential.call_count == 2


def test_batches_that_time_out_attempt_each_credential_in_turn(
    holder_client, address, operator_client, contract, monkeypatch
):
    monkeypatch.setattr("kalitka.credentials.delivery.BATCH_TIMEOUT_SECONDS", 0)
    error = OperatorReplyError("ReadTimeout")

    with patch.object(operator_client, "put_credential", side_effect=error) as put_credential:
        create_pass(holder_client, address, type="both")
        resend_credentials(contract.operator)

    assert sorted(call.args[0].kind for call in put_credential.call_args_list) == ["code", "plate"]


def test_hanging_operator_does_not_hold_back_the_others_revocation(
    holder_client, vehicle, simulator, simulate_outage
):
    other_address = holder_client.link_contract(simulator.create_contract(OperatorId.OP_B))
    simulator.set_mode(OperatorId.OP_B, OperatorMode.DOWN)
    add_vehicle(holder_client, other_address)
    simulator.set_mode(OperatorId.OP_B, OperatorMode.HANGING)

    with simulate_outage():
        holder_client.delete(f"/vehicles/{vehicle['id']}")

    assert simulator.list_credentials() == []


def test_each_operator_has_its_own_periodic_run(app):
    entries = celery.conf.beat_schedule.values()

    arguments = [entry["args"] for entry in entries if entry["task"] == resend_credentials.name]
    assert arguments == [("opA",), ("opB",)]
