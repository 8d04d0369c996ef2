"""The seeded resident, their own flat, and the parents' flat where they are a family member."""

from dataclasses import dataclass

from sqlalchemy import select

from dev.seed.logins import PHONE_PREFIXES, UNLINKED_CONTRACT
from dev.seed.names import translate_name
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


def seed_households(
    simulator: SimulatorControlClient, language: Language
) -> tuple[Household, Household]:
    """Return the resident's own household and the parents'."""
    resident = _build_user("Anna", "48", language)
    partner = _build_user("Mikhail", "49", language)
    mother = _build_user("Galina", "17", language)
    db.session.add_all([resident, partner, mother])
    commit_transaction()

    home_contract = simulator.create_contract(
        OperatorId.OP_A, phone=resident.phone, language=language.value, flat="48"
    )
    parents_contract = simulator.create_contract(
        OperatorId.OP_B, phone=mother.phone, language=language.value, flat="17"
    )
    simulator.create_contract(
        UNLINKED_CONTRACT.operator,
        phone=resident.phone,
        password=UNLINKED_CONTRACT.password,
        language=language.value,
        label=translate_name("Studio", language),
    )
    home = _create_household(home_contract, holder=resident, member=partner)
    parents = _create_household(parents_contract, holder=mother, member=resident)
    invitation = FamilyMember(
        account_id=home.address.account_id,
        phone=f"{PHONE_PREFIXES[language]}50",
        state=FamilyMemberState.INVITED,
    )
    db.session.add(invitation)
    commit_transaction()
    return home, parents


def _build_user(english_name: str, phone_suffix: str, language: Language) -> User:
    return User(
        phone=PHONE_PREFIXES[language] + phone_suffix,
        name=translate_name(english_name, language),
        language=language,
    )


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
