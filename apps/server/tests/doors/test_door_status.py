from datetime import timedelta

from kalitka.core.clock import get_current_time
from kalitka.integrations.operator.events import DoorStatusChanged


def is_door_online(client, door):
    [address] = client.list_items("/addresses")
    return next(item["online"] for item in address["doors"] if item["id"] == door["id"])


def test_status_webhook_changes_the_door(holder_client, door, contract, simulator):
    simulator.set_door_status(contract.contract_no, online=False)

    assert not is_door_online(holder_client, door)


def test_late_status_webhook_is_ignored(holder_client, door, contract, simulator):
    simulator.set_door_status(contract.contract_no, online=False)
    earlier_time = get_current_time() - timedelta(minutes=1)

    simulator.send_event(
        contract.operator,
        DoorStatusChanged(door_id=door["panelId"], online=True, occurred_at=earlier_time),
    )

    assert not is_door_online(holder_client, door)


def test_status_change_is_announced_only_to_the_users_of_the_door(
    member_client, neighbour_client, stranger_client, contract, simulator, socket_events
):
    simulator.set_door_status(contract.contract_no, online=False)

    assert socket_events.list_changed_resources(member_client) == ["addresses"]
    assert socket_events.list_changed_resources(neighbour_client) == ["addresses"]
    assert socket_events.list_changed_resources(stranger_client) == []
