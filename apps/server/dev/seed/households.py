"""The seeded resident, their own flat, and the parents' flat where they are a family member."""

from dataclasses import dataclass

from sqlalchemy import select

from dev.seed.logins import SEEDED_PHONE, UNLINKED_CONTRACT
from dev.simulator.control_client import SimulatorControlClient
from dev.simulator.state import ContractRecord
from kalitka.accounts.schemas import LinkAccountRequest
from kalitka.addresses.models import Address
from kalitka.cameras.models import Camera
from kalitka.core.database import commit_transaction, db
from kalitka.core.localization import Language
from kalitka.core.settings import OperatorId
from kalitka.doors.models import Door
from kalitka.family.models import FamilyMember, FamilyMemberState, SharedCamera
from kalitka.households.service import link_account
from kalitka.users.models import User


@dataclass(frozen=True)
class Household:
    contract: ContractRecord
    address: Address
    holder: User
    member: User

    def get_door(self, key: str) -> Door:
        query = select(Door).filter_by(external_id=self.contract.door_ids[key])
        return db.session.scalars(query).one()


def seed_households(simulator: SimulatorControlClient) -> tuple[Household, Household]:
    """Return the resident's own household and the parents'."""
    resident = User(phone=SEEDED_PHONE, name="Anna", language=Language.EN)
    partner = User(phone="+79160000049", name="Mikhail", language=Language.EN)
    mother = User(phone="+79160000017", name="Galina", language=Language.EN)
    db.session.add_all([resident, partner, mother])
    commit_transaction()

    home_contract = simulator.create_contract(OperatorId.OP_A, phone=resident.phone)
    parents_contract = simulator.create_contract(OperatorId.OP_B, phone=mother.phone)
    simulator.create_contract(
        UNLINKED_CONTRACT.operator,
        phone=resident.phone,
        password=UNLINKED_CONTRACT.password,
        label="Studio",
    )
    home = _create_household(home_contract, holder=resident, member=partner)
    parents = _create_household(parents_contract, holder=mother, member=resident)
    invitation = FamilyMember(
        account_id=home.address.account_id, phone="+79160000050", state=FamilyMemberState.INVITED
    )
    db.session.add(invitation)
    commit_transaction()
    return home, parents


def _create_household(contract: ContractRecord, holder: User, member: User) -> Household:
    request = LinkAccountRequest(
        operator=contract.operator, contract_no=contract.contract_no, password=contract.password
    )
    result = link_account(holder.id, request)
    family_member = FamilyMember(
        account_id=result.account.id,
        phone=member.phone,
        user_id=member.id,
        state=FamilyMemberState.ACTIVE,
    )
    db.session.add(family_member)
    db.session.flush()
    camera_ids = db.session.scalars(
        select(Camera.id).where(Camera.external_id.in_(contract.camera_ids.values()))
    )
    db.session.add_all(
        SharedCamera(member_id=family_member.id, camera_id=camera_id) for camera_id in camera_ids
    )
    commit_transaction()
    return Household(contract, db.session.get_one(Address, result.addresses[0].id), holder, member)
