from uuid import UUID

from sqlalchemy import select, update

from kalitka.authorization.access import AddressAccess
from kalitka.authorization.locks import lock_held_address
from kalitka.authorization.recipients import select_holder_ids
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import InvalidInputError
from kalitka.credentials.grants import grant_code, grant_plate
from kalitka.credentials.models import Credential
from kalitka.credentials.revocation import revoke_credentials
from kalitka.passes import schemas
from kalitka.passes.errors import PassLimitError
from kalitka.passes.models import GuestPass, PassState
from kalitka.passes.queries import MAX_ACTIVE_PASS_COUNT, count_active_passes, get_pass
from kalitka.passes.validity import find_window_violation
from kalitka.realtime.events import Resource, announce_change

# Many passes end at midnight, and each address is a parameter of the announcement's query.
EXPIRY_BATCH_SIZE = 5000


def create_pass(
    user_id: UUID, request: schemas.CreatePassRequest, idempotency_key: str | None = None
) -> schemas.GuestPass:
    access = lock_held_address(user_id, request.address_id)
    if idempotency_key and (pass_id := _find_pass_id(request.address_id, idempotency_key)):
        return get_pass(user_id, pass_id)
    _validate_request(request)
    if count_active_passes([request.address_id]) >= MAX_ACTIVE_PASS_COUNT:
        raise PassLimitError(
            f"address_id={request.address_id} has {MAX_ACTIVE_PASS_COUNT} active passes"
        )
    guest_pass = _add_pass(access, request)
    guest_pass.idempotency_key = idempotency_key
    announce_change(Resource.PASSES, [user_id])
    commit_transaction()
    return get_pass(user_id, guest_pass.id)


def _find_pass_id(address_id: UUID, idempotency_key: str) -> UUID | None:
    return db.session.scalar(
        select(GuestPass.id).filter_by(address_id=address_id, idempotency_key=idempotency_key)
    )


def _add_pass(access: AddressAccess, request: schemas.CreatePassRequest) -> GuestPass:
    """Add the pass and its credentials to the current transaction."""
    guest_pass = GuestPass(
        address_id=access.address.id,
        type=request.type,
        guest_name=request.guest_name,
        valid_from=request.valid_from,
        valid_to=request.valid_to,
    )
    if request.type.covers_doors:
        credential = grant_code(access, request.valid_from, request.valid_to)
        guest_pass.code = credential.value
        guest_pass.code_credential_id = credential.id
    if request.type.covers_barriers and request.plate:
        credential = grant_plate(access, request.plate, request.valid_from, request.valid_to)
        guest_pass.plate = credential.value
        guest_pass.plate_credential_id = credential.id
    db.session.add(guest_pass)
    return guest_pass


def revoke_pass(user_id: UUID, pass_id: UUID) -> schemas.GuestPass:
    lock_held_address(user_id, get_pass(user_id, pass_id).address_id)
    guest_pass = db.session.get_one(GuestPass, pass_id, populate_existing=True)
    now = get_current_time()
    if guest_pass.get_state(now) is PassState.ACTIVE:
        guest_pass.state = PassState.REVOKED
        guest_pass.revoked_at = now
        credential_ids = [guest_pass.code_credential_id, guest_pass.plate_credential_id]
        revoke_credentials(Credential.id.in_(credential_ids))
        announce_change(Resource.PASSES, [user_id])
    commit_transaction()
    return get_pass(user_id, pass_id)


def expire_passes() -> None:
    overdue_ids = (
        select(GuestPass.id)
        .where(GuestPass.state == PassState.ACTIVE, GuestPass.valid_to <= get_current_time())
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    address_ids = db.session.scalars(
        update(GuestPass)
        .where(GuestPass.id.in_(overdue_ids))
        .values(state=PassState.EXPIRED)
        .returning(GuestPass.address_id)
    ).all()
    if address_ids:
        announce_change(Resource.PASSES, select_holder_ids(address_ids))
    commit_transaction()


def _validate_request(request: schemas.CreatePassRequest) -> None:
    fields = {}
    if violation := find_window_violation(request.valid_from, request.valid_to, get_current_time()):
        fields["validTo"] = violation.value
    if request.type.covers_barriers and request.plate is None:
        fields["plate"] = "missing"
    if fields:
        raise InvalidInputError(f"Invalid fields: {', '.join(fields)}", fields=fields)
