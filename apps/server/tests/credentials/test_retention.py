import pytest

from kalitka.credentials.tasks import apply_retention
from tests.support.access import RESIDENT_PLATE, revoke_pass


def test_expired_pass_is_deleted_at_the_operator_a_day_later(guest_pass, simulator, advance_clock):
    advance_clock(days=1, hours=3)

    apply_retention()

    assert simulator.list_credentials() == []


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (91, 0)])
def test_revoked_pass_is_kept_for_ninety_days(
    holder_client, guest_pass, advance_clock, elapsed_days, expected_count
):
    revoke_pass(holder_client, guest_pass)
    advance_clock(days=elapsed_days)

    apply_retention()

    assert len(holder_client.list_items("/passes")) == expected_count


def test_vehicle_never_expires(holder_client, vehicle, advance_clock):
    advance_clock(days=400)

    apply_retention()

    assert holder_client.list_items("/vehicles") == [vehicle]


def test_unconfirmed_revocation_outlives_the_retention_period(
    holder_client, vehicle, simulate_outage, simulator, contract, advance_clock
):
    with simulate_outage():
        holder_client.delete(f"/vehicles/{vehicle['id']}")
        advance_clock(days=91)
        apply_retention()

    assert not simulator.scan_plate(contract.contract_no, RESIDENT_PLATE)
