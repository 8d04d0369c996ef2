import re
from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from kalitka.core.settings import OperatorId
from tests.support.access import GUEST_PLATE, create_pass, post_pass, revoke_pass
from tests.support.concurrency import run_in_parallel
from tests.support.responses import read_error


@pytest.fixture
def twenty_passes(holder_client, address):
    return [create_pass(holder_client, address, type="door") for _ in range(20)]


def patch_generated_codes(*codes):
    return patch("kalitka.credentials.grants.generate_numeric_code", side_effect=codes)


def test_new_pass_is_active_and_confirmed(guest_pass):
    assert (guest_pass["state"], guest_pass["syncStatus"]) == ("active", "synced")


def test_resent_request_returns_the_first_pass(holder_client, address):
    headers = {"Idempotency-Key": "one-tap"}

    passes = run_in_parallel([partial(create_pass, holder_client, address, headers=headers)] * 3)

    assert len({guest_pass["id"] for guest_pass in passes}) == 1


def test_code_has_six_digits(guest_pass):
    assert re.fullmatch(r"[0-9]{6}", guest_pass["code"])


@pytest.mark.parametrize("door_key", ["entrance", "gate"])
def test_code_opens_each_door(guest_pass, simulator, contract, door_key):
    assert simulator.enter_code(contract.contract_no, guest_pass["code"], door_key)


def test_code_does_not_open_another_building(guest_pass, simulator):
    other_contract = simulator.create_contract(building="other")

    assert not simulator.enter_code(other_contract.contract_no, guest_pass["code"])


def test_plate_opens_the_barrier(guest_pass, simulator, contract):
    assert simulator.scan_plate(contract.contract_no, GUEST_PLATE)


def test_door_pass_does_not_open_the_barrier(holder_client, address, simulator, contract):
    create_pass(holder_client, address, type="door", plate=GUEST_PLATE)

    assert not simulator.scan_plate(contract.contract_no, GUEST_PLATE)


def test_door_pass_accepts_a_blank_plate(holder_client, address):
    assert create_pass(holder_client, address, type="door", plate="")["plate"] is None


def test_barrier_pass_has_no_door_code(holder_client, address):
    assert create_pass(holder_client, address, type="barrier")["code"] is None


def test_code_does_not_open_before_the_pass_starts(holder_client, address, simulator, contract):
    guest_pass = create_pass(holder_client, address, starts_in=timedelta(hours=1))

    assert not simulator.enter_code(contract.contract_no, guest_pass["code"])


def test_exactly_seven_days_is_allowed(holder_client, address):
    assert post_pass(holder_client, address, duration=timedelta(days=7)).status_code == 201


@pytest.mark.parametrize(
    ("options", "expected_fields"),
    [
        ({"duration": timedelta(days=7, seconds=1)}, {"validTo": "window_too_long"}),
        ({"duration": timedelta()}, {"validTo": "window_reversed"}),
        ({"starts_in": timedelta(days=-1)}, {"validTo": "window_ended"}),
        ({"plate": None}, {"plate": "missing"}),
        ({"plate": "Ж123ВС77"}, {"plate": "invalid_plate"}),
        ({"guestName": " "}, {"guestName": "string_too_short"}),
    ],
)
def test_invalid_pass_is_rejected_by_field(holder_client, address, options, expected_fields):
    response = post_pass(holder_client, address, **options)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)
    assert holder_client.list_items("/passes") == []


def test_pass_for_a_missing_barrier_grants_nothing(holder_client, address, simulator, contract):
    simulator.change_equipment(contract.contract_no, doors={"barrier": None})

    response = post_pass(holder_client, address, type="both")

    assert read_error(response) == (409, "address_has_no_barrier")
    assert simulator.list_credentials() == []


def test_door_pass_needs_a_door(holder_client, address, simulator, contract):
    simulator.change_equipment(contract.contract_no, doors={"entrance": None, "gate": None})

    response = post_pass(holder_client, address, type="door")

    assert read_error(response) == (409, "address_has_no_door")


def test_parallel_requests_create_at_most_twenty_passes(holder_client, address):
    responses = run_in_parallel([partial(post_pass, holder_client, address, type="door")] * 24)

    assert Counter(response.status_code for response in responses) == {201: 20, 409: 4}


def test_pass_that_has_not_started_is_subject_to_the_limit(holder_client, address, twenty_passes):
    response = post_pass(holder_client, address, starts_in=timedelta(days=3))

    assert read_error(response) == (409, "pass_limit_reached")


def test_revoked_pass_does_not_count_towards_the_limit(holder_client, address, twenty_passes):
    revoke_pass(holder_client, twenty_passes[0])

    assert post_pass(holder_client, address).status_code == 201


def test_limit_is_per_address(holder_client, simulator, twenty_passes):
    other_address = holder_client.link_contract(simulator.create_contract(OperatorId.OP_B))

    assert post_pass(holder_client, other_address).status_code == 201


def test_neighbours_who_generate_the_same_code_get_different_codes(
    holder_client, address, neighbour_client, neighbour_address
):
    with patch_generated_codes("111111", "111111", "222222"):
        passes = run_in_parallel(
            [
                partial(create_pass, holder_client, address),
                partial(create_pass, neighbour_client, neighbour_address),
            ]
        )

    assert {guest_pass["code"] for guest_pass in passes} == {"111111", "222222"}


def test_revoked_code_is_not_reissued_while_its_guest_may_try_it(
    holder_client, address, guest_pass
):
    revoke_pass(holder_client, guest_pass)

    with patch_generated_codes(guest_pass["code"], "222222"):
        assert create_pass(holder_client, address)["code"] == "222222"
