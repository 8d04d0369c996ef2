from datetime import timedelta

import pytest

from kalitka.barrier.tasks import apply_retention
from kalitka.core.clock import get_current_time
from tests.support.access import GUEST_PLATE, RESIDENT_PLATE, revoke_pass
from tests.support.responses import list_values


@pytest.fixture
def event_of_each_source(holder_client, vehicle, guest_pass, scan_plate):
    scan_plate(RESIDENT_PLATE)
    scan_plate(None, is_emergency_vehicle=True)
    scan_plate(GUEST_PLATE)
    revoke_pass(holder_client, guest_pass)
    scan_plate(GUEST_PLATE)


@pytest.mark.parametrize("source", ["resident", "guest", "emergency", "denied"])
def test_log_filters_by_source(holder_client, event_of_each_source, source):
    assert list_values(holder_client, "/barrier-log", "source", source=source) == [source]


def test_pages_merge_own_and_emergency_events(holder_client, event_of_each_source):
    first_page = holder_client.get("/barrier-log?limit=2").json

    remaining_events = holder_client.list_items("/barrier-log", cursor=first_page["nextCursor"])

    sources = [event["source"] for event in first_page["items"] + remaining_events]
    assert sources == ["denied", "guest", "emergency", "resident"]


@pytest.mark.parametrize("direction", ["in", "out"])
def test_emergency_vehicle_passes_in_each_direction(holder_client, scan_plate, direction):
    assert scan_plate("О003ОО99", direction=direction, is_emergency_vehicle=True)

    [event] = holder_client.list_items("/barrier-log")
    assert (event["source"], event["direction"]) == ("emergency", direction)


def test_member_reads_the_households_log(holder_client, member_client, event_of_each_source):
    assert member_client.list_items("/barrier-log") == holder_client.list_items("/barrier-log")


def test_user_with_two_flats_at_the_barrier_sees_an_emergency_vehicle_once(
    holder_client, simulator, scan_plate
):
    holder_client.link_contract(simulator.create_contract())

    scan_plate(None, is_emergency_vehicle=True)

    assert len(holder_client.list_items("/barrier-log")) == 1


def test_passage_refreshes_only_the_households_log(
    member_client, neighbour_client, vehicle, socket_events, scan_plate
):
    scan_plate(RESIDENT_PLATE)

    assert socket_events.list_changed_resources(member_client) == ["barrier-log"]
    assert socket_events.list_changed_resources(neighbour_client) == []


def test_emergency_vehicle_refreshes_the_log(holder_client, socket_events, scan_plate):
    scan_plate(None, is_emergency_vehicle=True)

    assert socket_events.list_changed_resources(holder_client) == ["barrier-log"]


def test_events_are_deleted_after_ninety_days(holder_client, scan_plate):
    now = get_current_time()
    scan_plate("О091МР77", is_emergency_vehicle=True, occurred_at=now - timedelta(days=91))
    scan_plate("О089МР77", is_emergency_vehicle=True, occurred_at=now - timedelta(days=89))

    apply_retention()

    assert list_values(holder_client, "/barrier-log", "plate") == ["О089МР77"]
