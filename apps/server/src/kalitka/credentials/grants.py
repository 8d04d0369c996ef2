"""Creates credentials and chooses their doors. Nothing here commits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from kalitka.authorization.access import AddressAccess
from kalitka.core.advisory_locks import acquire_advisory_lock
from kalitka.core.clock import get_current_time
from kalitka.core.database import db
from kalitka.core.one_time_codes import generate_numeric_code
from kalitka.core.settings import OperatorId
from kalitka.credentials.delivery import send_credentials_after_commit
from kalitka.credentials.errors import AddressHasNoBarrierError, AddressHasNoDoorError
from kalitka.credentials.models import Credential, CredentialState
from kalitka.doors.models import AddressDoor, Door
from kalitka.integrations.operator.schemas import CredentialKind


def grant_code(access: AddressAccess, valid_from: datetime, valid_to: datetime) -> Credential:
    """Grant a new random code at every door of the address that is not a barrier."""
    door_ids = _list_external_door_ids(access.address.id, CredentialKind.CODE)
    if not door_ids:
        raise AddressHasNoDoorError(f"address_id={access.address.id} has no door with a keypad")
    credential = Credential(
        kind=CredentialKind.CODE,
        value=_generate_unused_code(access.account.operator, door_ids),
        external_door_ids=door_ids,
        valid_from=valid_from,
        valid_to=valid_to,
    )
    return _grant_credential(access, credential)


def grant_plate(
    access: AddressAccess,
    plate: str,
    valid_from: datetime | None = None,
    valid_to: datetime | None = None,
) -> Credential:
    """Each grant is a separate credential, so revoking it leaves other rights to `plate`."""
    door_ids = _list_external_door_ids(access.address.id, CredentialKind.PLATE)
    if not door_ids:
        raise AddressHasNoBarrierError(f"address_id={access.address.id} has no barrier")
    credential = Credential(
        kind=CredentialKind.PLATE,
        value=plate,
        external_door_ids=door_ids,
        valid_from=valid_from,
        valid_to=valid_to,
    )
    return _grant_credential(access, credential)


def reserve_face_credential(address_id: UUID, door: Door) -> Credential:
    credential = Credential(
        operator=door.operator,
        address_id=address_id,
        kind=CredentialKind.FACE,
        external_door_ids=[door.external_id],
        state=CredentialState.RESERVED,
        version=0,
    )
    db.session.add(credential)
    db.session.flush()
    return credential


def grant_reserved_credential(credential_id: UUID) -> None:
    credential = db.session.get_one(Credential, credential_id, with_for_update=True)
    credential.state = CredentialState.GRANTED
    credential.version += 1
    send_credentials_after_commit([credential.id])


def update_credential_doors(address_id: UUID) -> None:
    """Apply the current doors of the address to its codes and plates.

    A code is not extended to a new door where a neighbour's guest already has the same one.
    """
    credentials = db.session.scalars(
        select(Credential)
        .filter_by(address_id=address_id, state=CredentialState.GRANTED)
        .where(Credential.kind != CredentialKind.FACE)
        .with_for_update()
    ).all()
    for credential in credentials:
        door_ids = [
            door_id
            for door_id in _list_external_door_ids(address_id, credential.kind)
            if door_id in credential.external_door_ids
            or not _is_code_in_use(credential.operator, credential.value, [door_id])
        ]
        if door_ids != credential.external_door_ids:
            credential.external_door_ids = door_ids
            credential.version += 1
            send_credentials_after_commit([credential.id])


def _grant_credential(access: AddressAccess, credential: Credential) -> Credential:
    credential.operator = access.account.operator
    credential.address_id = access.address.id
    credential.state = CredentialState.GRANTED
    db.session.add(credential)
    db.session.flush()
    send_credentials_after_commit([credential.id])
    return credential


def _list_external_door_ids(address_id: UUID, kind: CredentialKind) -> list[str]:
    is_barrier = kind is CredentialKind.PLATE
    return list(
        db.session.scalars(
            select(Door.external_id)
            .join(AddressDoor)
            .where(AddressDoor.address_id == address_id, Door.is_barrier == is_barrier)
            .order_by(Door.external_id)
        )
    )


def _generate_unused_code(operator: OperatorId, external_door_ids: list[str]) -> str:
    while True:
        code = generate_numeric_code()
        # A neighbour's transaction may have generated the same code without committing it yet.
        acquire_advisory_lock(f"door-code/{code}")
        if not _is_code_in_use(operator, code, external_door_ids):
            return code


def _is_code_in_use(operator: OperatorId, code: str | None, external_door_ids: list[str]) -> bool:
    """A revoked code counts until it expires, because its guest may still try it."""
    credential_id = db.session.scalar(
        select(Credential.id)
        .filter_by(operator=operator, kind=CredentialKind.CODE, value=code)
        .where(
            Credential.external_door_ids.overlap(external_door_ids),
            Credential.valid_to > get_current_time(),
        )
    )
    return credential_id is not None
