"""Revokes credentials. Nothing here commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, update
from sqlalchemy.dialects.postgresql import insert

from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.credentials.delivery import send_credentials_after_commit
from kalitka.credentials.models import Credential, CredentialState
from kalitka.integrations.operator.schemas import CredentialKind


def revoke_credentials(*conditions: ColumnElement[bool]) -> None:
    credential_ids = db.session.scalars(
        update(Credential)
        .where(Credential.state != CredentialState.REVOKED, *conditions)
        .values(state=CredentialState.REVOKED, version=Credential.version + 1)
        .returning(Credential.id)
    )
    send_credentials_after_commit(credential_ids)


def revoke_address_credentials(address_ids: Sequence[UUID]) -> None:
    """Also erase the codes and plates: a revocation needs only the id and the version."""
    is_at_address = Credential.address_id.in_(address_ids)
    revoke_credentials(is_at_address)
    db.session.execute(update(Credential).where(is_at_address).values(address_id=None, value=None))


def repeat_face_revocation(operator: OperatorId, credential_id: UUID) -> None:
    """Delete a face that the operator captured under a revoked or unknown `credential_id`."""
    credential_ids = db.session.scalars(
        insert(Credential)
        .values(
            id=credential_id,
            operator=operator,
            kind=CredentialKind.FACE,
            state=CredentialState.REVOKED,
        )
        .on_conflict_do_update(
            index_elements=[Credential.id],
            set_={"version": Credential.version + 1},
            where=and_(
                Credential.operator == operator, Credential.state == CredentialState.REVOKED
            ),
        )
        .returning(Credential.id)
    )
    send_credentials_after_commit(credential_ids)
