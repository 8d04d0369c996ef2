"""The cameras that a holder shares with each member. Nothing here commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, delete, select

from kalitka.addresses.models import Address
from kalitka.cameras.models import AddressCamera
from kalitka.core.database import db
from kalitka.core.errors import InvalidInputError
from kalitka.family.models import FamilyMember, SharedCamera


def set_shared_cameras(member: FamilyMember, camera_ids: Collection[UUID]) -> None:
    unknown_ids = set(camera_ids) - set(db.session.scalars(_select_camera_ids(member.account_id)))
    if unknown_ids:
        raise InvalidInputError(
            f"account_id={member.account_id} has no camera_id={unknown_ids.pop()}",
            fields={"cameraIds": "unknown_camera"},
        )
    db.session.execute(delete(SharedCamera).filter_by(member_id=member.id))
    db.session.add_all(
        SharedCamera(member_id=member.id, camera_id=camera_id) for camera_id in set(camera_ids)
    )


def unshare_removed_cameras(account_id: UUID) -> None:
    db.session.execute(
        delete(SharedCamera).where(
            SharedCamera.member_id.in_(select(FamilyMember.id).filter_by(account_id=account_id)),
            SharedCamera.camera_id.not_in(_select_camera_ids(account_id)),
        )
    )


def _select_camera_ids(account_id: UUID) -> Select[UUID]:
    return select(AddressCamera.camera_id).join(Address).where(Address.account_id == account_id)
