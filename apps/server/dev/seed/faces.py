"""The resident's face, enrolled at their own entrance."""

from dev.seed.households import Household
from dev.simulator.control_client import SimulatorControlClient
from kalitka.faces.enrolment import start_enrolment
from kalitka.faces.schemas import EnrolFaceRequest


def seed_face(simulator: SimulatorControlClient, home: Household) -> None:
    request = EnrolFaceRequest(
        address_id=home.address.id, door_id=home.get_door("entrance").id, consent=True
    )
    start_enrolment(home.holder.id, request)
    simulator.scan_face(home.contract.contract_no)
