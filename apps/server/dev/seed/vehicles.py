"""Residents' vehicles, and their passages and an ambulance's at the barrier."""

import time_machine

from dev.seed.households import Household
from dev.seed.instants import get_past_instant, get_recent_instant
from dev.seed.names import translate_name
from dev.simulator.control_client import SimulatorControlClient
from kalitka.integrations.operator.schemas import BarrierDirection
from kalitka.vehicles.schemas import AddVehicleRequest
from kalitka.vehicles.service import add_vehicle

AMBULANCE_PLATE = "О003МР77"
# Each trip is the number of days ago, the time of the exit and the time of the return.
COMMUTES = [
    (1, "08:14", "19:03"),
    (2, "08:22", "19:18"),
    (3, "08:05", "18:27"),
    (4, "08:31", "21:02"),
]
ERRANDS = [(2, "11:40", "14:15"), (6, "10:26", "16:48")]


def seed_vehicles(simulator: SimulatorControlClient, home: Household, parents: Household) -> None:
    vehicles = [
        (home, "К456ЕН799", "Anna's car", COMMUTES),
        (home, "М207ТА197", "Mikhail's car", ERRANDS),
        (parents, "Е512КХ50", "Dad's car", ERRANDS),
    ]
    for household, plate, english_label, trips in vehicles:
        label = translate_name(english_label, household.holder.language)
        request = AddVehicleRequest(address_id=household.address.id, plate=plate, label=label)
        # A passage is attributed only to a vehicle that was registered before it.
        with time_machine.travel(get_past_instant(7, "12:00").timestamp()):
            add_vehicle(household.holder.id, request)
        contract_no = household.contract.contract_no
        for days_ago, exit_time, return_time in trips:
            left_at = get_past_instant(days_ago, exit_time)
            returned_at = get_past_instant(days_ago, return_time)
            simulator.scan_plate(
                contract_no, plate, direction=BarrierDirection.OUT, occurred_at=left_at
            )
            simulator.scan_plate(contract_no, plate, occurred_at=returned_at)


def seed_emergency_visit(simulator: SimulatorControlClient, home: Household) -> None:
    for minutes_ago, direction in [(220, BarrierDirection.IN), (192, BarrierDirection.OUT)]:
        simulator.scan_plate(
            home.contract.contract_no,
            AMBULANCE_PLATE,
            direction=direction,
            is_emergency_vehicle=True,
            occurred_at=get_recent_instant(minutes_ago),
        )
