from datetime import timedelta

import pytest

from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from tests.support.access import GUEST_PLATE, RESIDENT_PLATE, add_vehicle, create_pass, revoke_pass
from tests.support.responses import list_values


def list_sources(client):
    return list_values(client, "/barrier-log", "source")


def list_denial_reasons(client):
    return list_values(client, "/barrier-log", "denialReason", source="denied")


def test_own_car_is_a_resident_entry(holder_client, vehicle, scan_plate):
    scan_plate(RESIDENT_PLATE)

    [event] = holder_client.list_items("/barrier-log")
    assert (event["source"], event["label"], event["denialReason"]) == ("resident", "Octavia", None)


def test_guest_plate_reported_in_latin_is_a_guest_entry(holder_client, guest_pass, scan_plate):
    scan_plate("A123BC77")

    [event] = holder_client.list_items("/barrier-log")
    assert (event["source"], event["plate"], event["direction"]) == ("guest", GUEST_PLATE, "in")


def test_every_address_at_the_barrier_sees_an_emergency_vehicle(
    holder_client, address, neighbour_client, neighbour_address, scan_plate
):
    scan_plate("О003МР77", is_emergency_vehicle=True)

    assert list_values(holder_client, "/barrier-log", "addressId") == [address["id"]]
    assert list_values(neighbour_client, "/barrier-log", "addressId") == [neighbour_address["id"]]


def test_another_building_does_not_see_an_emergency_vehicle(
    holder_client, stranger_client, simulator, scan_plate
):
    stranger_client.link_contract(simulator.create_contract(building="other"))

    scan_plate("О003МР77", is_emergency_vehicle=True)

    assert list_sources(stranger_client) == []


@pytest.mark.parametrize("plate", ["У 1234 77", None])
def test_emergency_vehicle_may_have_any_plate_or_none(holder_client, scan_plate, plate):
    scan_plate(plate, is_emergency_vehicle=True)

    assert list_values(holder_client, "/barrier-log", "plate") == [plate]


@pytest.mark.parametrize("plate", ["Т789УХ50", "B-MW 1234", None])
def test_unknown_car_is_in_no_log(holder_client, vehicle, guest_pass, send_barrier_event, plate):
    send_barrier_event(plate, opened=False)

    assert list_sources(holder_client) == []


def test_registering_a_neighbours_plate_reveals_nothing(
    holder_client, vehicle, neighbour_client, neighbour_address, scan_plate
):
    add_vehicle(neighbour_client, neighbour_address, RESIDENT_PLATE)

    scan_plate(RESIDENT_PLATE)

    assert (list_sources(holder_client), list_sources(neighbour_client)) == (["resident"], [])


@pytest.mark.parametrize("opened", [True, False])
def test_pass_for_a_neighbours_plate_reveals_nothing(
    vehicle, neighbour_client, neighbour_address, send_barrier_event, opened
):
    create_pass(neighbour_client, neighbour_address, plate=RESIDENT_PLATE)

    send_barrier_event(RESIDENT_PLATE, opened=opened)

    assert list_sources(neighbour_client) == []


def test_registration_in_another_building_does_not_take_a_guest_entry(
    holder_client, stranger_client, guest_pass, simulator, scan_plate
):
    guest_address = stranger_client.link_contract(simulator.create_contract(building="other"))
    add_vehicle(stranger_client, guest_address, GUEST_PLATE)

    scan_plate(GUEST_PLATE)

    assert (list_sources(holder_client), list_sources(stranger_client)) == (["guest"], [])


def test_next_registration_takes_over_after_the_first_is_deleted(
    holder_client, vehicle, neighbour_client, neighbour_address, scan_plate
):
    add_vehicle(neighbour_client, neighbour_address, RESIDENT_PLATE)
    holder_client.delete(f"/vehicles/{vehicle['id']}")

    scan_plate(RESIDENT_PLATE)

    assert (list_sources(holder_client), list_sources(neighbour_client)) == ([], ["resident"])


def test_each_address_with_valid_passes_gets_one_entry(
    holder_client, address, guest_pass, neighbour_client, neighbour_address, scan_plate
):
    create_pass(holder_client, address, plate=GUEST_PLATE)
    create_pass(neighbour_client, neighbour_address, plate=GUEST_PLATE)

    scan_plate(GUEST_PLATE)

    assert list_sources(holder_client) == list_sources(neighbour_client) == ["guest"]


def test_former_guests_visit_to_a_neighbour_is_not_shown(
    holder_client, guest_pass, neighbour_client, neighbour_address, scan_plate
):
    revoke_pass(holder_client, guest_pass)
    create_pass(neighbour_client, neighbour_address, plate=GUEST_PLATE)

    scan_plate(GUEST_PLATE)

    assert list_sources(holder_client) == []


def test_denial_names_a_pass_that_has_not_started(holder_client, address, scan_plate):
    create_pass(holder_client, address, starts_in=timedelta(hours=1))

    scan_plate(GUEST_PLATE)

    assert list_denial_reasons(holder_client) == ["pass_not_started"]


def test_denial_names_an_expired_pass(holder_client, guest_pass, scan_plate, advance_clock):
    advance_clock(hours=2)

    scan_plate(GUEST_PLATE)

    assert list_denial_reasons(holder_client) == ["pass_expired"]


def test_denial_names_the_pass_that_ended_last(
    holder_client, address, guest_pass, scan_plate, advance_clock
):
    advance_clock(hours=3)
    revoke_pass(holder_client, create_pass(holder_client, address))

    scan_plate(GUEST_PLATE)

    assert list_denial_reasons(holder_client) == ["pass_revoked"]


def test_denial_names_an_unconfirmed_plate(holder_client, address, scan_plate, simulate_outage):
    with simulate_outage():
        add_vehicle(holder_client, address)
        scan_plate(RESIDENT_PLATE)

    assert list_denial_reasons(holder_client) == ["not_activated"]


def test_denial_of_a_valid_plate_names_the_barrier(holder_client, guest_pass, send_barrier_event):
    send_barrier_event(GUEST_PLATE, opened=False)

    assert list_denial_reasons(holder_client) == ["barrier_refused"]


def test_entry_before_the_operator_confirms_a_revocation_is_shown(
    holder_client, guest_pass, scan_plate, simulate_outage
):
    with simulate_outage():
        revoke_pass(holder_client, guest_pass)
        scan_plate(GUEST_PLATE)

    assert list_sources(holder_client) == ["guest"]


def test_late_event_is_attributed_to_the_pass_that_was_valid_then(
    holder_client, guest_pass, send_barrier_event, advance_clock
):
    passage_time = get_current_time()
    advance_clock(hours=5)

    send_barrier_event(GUEST_PLATE, occurred_at=passage_time)

    assert list_sources(holder_client) == ["guest"]


def test_late_event_is_attributed_to_a_vehicle_deleted_since(
    holder_client, vehicle, send_barrier_event
):
    passage_time = get_current_time()
    holder_client.delete(f"/vehicles/{vehicle['id']}")

    send_barrier_event(RESIDENT_PLATE, occurred_at=passage_time)

    assert list_sources(holder_client) == ["resident"]


def test_late_event_is_not_attributed_to_a_vehicle_added_since(
    holder_client, vehicle, send_barrier_event
):
    send_barrier_event(RESIDENT_PLATE, occurred_at=get_current_time() - timedelta(hours=1))

    assert list_sources(holder_client) == []


def test_repeated_event_is_not_attributed_again(
    holder_client, guest_pass, neighbour_client, neighbour_address, send_barrier_event
):
    send_barrier_event(GUEST_PLATE, event_id="repeated")
    add_vehicle(neighbour_client, neighbour_address, GUEST_PLATE)

    send_barrier_event(GUEST_PLATE, event_id="repeated")

    assert (list_sources(holder_client), list_sources(neighbour_client)) == (["guest"], [])


def test_other_operator_cannot_report_at_the_barrier(holder_client, send_barrier_event):
    send_barrier_event("О003МР77", operator=OperatorId.OP_B, is_emergency_vehicle=True)

    assert list_sources(holder_client) == []
