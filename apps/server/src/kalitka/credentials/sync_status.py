from enum import StrEnum
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, case, func, or_, select

from kalitka.core.clock import get_current_time
from kalitka.credentials.models import IS_UNCONFIRMED, Credential, CredentialState


class SyncStatus(StrEnum):
    """Whether the operator has confirmed the latest change of a pass, vehicle or face."""

    SYNCED = "synced"
    ACTIVATING = "activating"
    REVOKING = "revoking"


def build_sync_status(*credential_ids: SQLColumnExpression[UUID | None]) -> Label[str]:
    """Build the `sync_status` column for a row that references `credential_ids`."""
    is_revoked = Credential.state == CredentialState.REVOKED
    pending_status = (
        select(case((is_revoked, SyncStatus.REVOKING.value), else_=SyncStatus.ACTIVATING.value))
        .where(
            Credential.id.in_(credential_ids),
            IS_UNCONFIRMED,
            # An expired credential opens nothing, whichever version the operator holds.
            or_(Credential.valid_to.is_(None), Credential.valid_to > get_current_time()),
        )
        .limit(1)
        .scalar_subquery()
    )
    return func.coalesce(pending_status, SyncStatus.SYNCED.value).label("sync_status")
