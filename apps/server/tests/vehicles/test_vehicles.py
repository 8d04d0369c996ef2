from functools import partial

from tests.support.access import RESIDENT_PLATE, add_vehicle, post_vehicle
from tests.support.concurrency import run_in_parallel
from tests.support.responses import list_values, read_error


def test_plate_is_stored_in_cyrillic_with_its_label(holder_client, address):
    post_vehicle(holder_client, address, "a 123 bc 77", label="Blue Niva")

    [vehicle] = holder_client.list_items("/vehicles")
    assert (vehicle["plate"], vehicle["label"]) == ("А123ВС77", "Blue Niva")


def test_blank_label_is_stored_as_null(holder_client, address):
    assert post_vehicle(holder_client, address, label=" ").json["label"] is None


def test_vehicle_opens_the_barrier(vehicle, simulator, contract):
    assert simulator.scan_plate(contract.contract_no, RESIDENT_PLATE)


def test_plate_outside_the_national_format_is_rejected(holder_client, address):
    response = post_vehicle(holder_client, address, "А12ВС77")

    assert response.json["fields"] == {"plate": "invalid_plate"}


def test_same_plate_in_the_other_alphabet_is_a_duplicate(holder_client, address):
    add_vehicle(holder_client, address, "А123ВС77")

    assert read_error(post_vehicle(holder_client, address, "A123BC77")) == (409, "duplicate_plate")


def test_parallel_requests_add_a_plate_once(holder_client, address):
    responses = run_in_parallel([partial(post_vehicle, holder_client, address)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_address_has_at_most_twenty_vehicles(holder_client, address):
    for number in range(100, 120):
        add_vehicle(holder_client, address, f"А{number}ВС77")

    assert read_error(post_vehicle(holder_client, address)) == (409, "vehicle_limit_reached")


def test_deleted_vehicle_is_not_listed(holder_client, vehicle):
    holder_client.delete(f"/vehicles/{vehicle['id']}")

    assert holder_client.list_items("/vehicles") == []


def test_deleted_vehicle_does_not_open_the_barrier(holder_client, vehicle, simulator, contract):
    holder_client.delete(f"/vehicles/{vehicle['id']}")

    assert not simulator.scan_plate(contract.contract_no, RESIDENT_PLATE)


def test_deleted_plate_can_be_added_again(holder_client, address, vehicle):
    holder_client.delete(f"/vehicles/{vehicle['id']}")

    add_vehicle(holder_client, address, RESIDENT_PLATE)

    assert list_values(holder_client, "/vehicles", "plate") == [RESIDENT_PLATE]


def test_deleting_keeps_a_neighbours_right_to_the_plate(
    holder_client, vehicle, neighbour_client, neighbour_address, simulator, contract
):
    add_vehicle(neighbour_client, neighbour_address, RESIDENT_PLATE)

    holder_client.delete(f"/vehicles/{vehicle['id']}")

    assert simulator.scan_plate(contract.contract_no, RESIDENT_PLATE)
