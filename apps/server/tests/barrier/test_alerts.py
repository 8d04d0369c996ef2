import pytest

from kalitka.core.clock import get_current_time
from kalitka.integrations.push.sender import AlertMessage
from tests.support.access import GUEST_PLATE, RESIDENT_PLATE
from tests.support.push import list_messages, register_device


@pytest.mark.parametrize(
    ("plate", "options", "expected_title"),
    [
        (RESIDENT_PLATE, {"direction": "in"}, "Your vehicle drove in"),
        (RESIDENT_PLATE, {"direction": "out"}, "Your vehicle drove out"),
        (GUEST_PLATE, {"direction": "in"}, "Your guest drove in"),
        (GUEST_PLATE, {"direction": "out"}, "Your guest drove out"),
        (GUEST_PLATE, {"opened": False}, "The barrier did not open"),
    ],
)
def test_own_and_guest_cars_alert_the_holder(
    holder_client,
    vehicle,
    guest_pass,
    send_barrier_event,
    push_sender,
    plate,
    options,
    expected_title,
):
    register_device(holder_client)

    send_barrier_event(plate, **options)

    assert [alert.title for alert in push_sender.alerts] == [expected_title]


def test_neighbours_car_sends_no_alert(neighbour_client, vehicle, scan_plate, push_sender):
    register_device(neighbour_client)

    scan_plate(RESIDENT_PLATE)

    assert list_messages(push_sender, neighbour_client, AlertMessage) == []


def test_emergency_vehicle_sends_no_alert(holder_client, scan_plate, push_sender):
    register_device(holder_client)

    scan_plate("О003МР77", is_emergency_vehicle=True)

    assert push_sender.alerts == []


def test_barrier_toggle_stops_the_alerts(holder_client, vehicle, scan_plate, push_sender):
    register_device(holder_client)
    holder_client.patch("/me", json={"notifyBarrier": False})

    scan_plate(RESIDENT_PLATE)

    assert push_sender.alerts == []


def test_late_event_sends_no_alert(holder_client, vehicle, scan_plate, push_sender, advance_clock):
    register_device(holder_client)
    passage_time = get_current_time()
    advance_clock(hours=1)

    scan_plate(RESIDENT_PLATE, occurred_at=passage_time)

    assert push_sender.alerts == []
