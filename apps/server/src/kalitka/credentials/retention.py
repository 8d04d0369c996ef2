from datetime import timedelta

from sqlalchemy import delete

from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.credentials.models import IS_UNCONFIRMED, Credential, CredentialState
from kalitka.credentials.revocation import revoke_credentials

# The operator enforces the validity window itself, so revoking afterwards only frees its storage.
EXPIRED_CREDENTIAL_RETENTION = timedelta(days=1)
REVOKED_CREDENTIAL_RETENTION = timedelta(days=90)


def revoke_expired_credentials() -> None:
    cutoff = get_current_time() - EXPIRED_CREDENTIAL_RETENTION
    revoke_credentials(Credential.state == CredentialState.GRANTED, Credential.valid_to < cutoff)
    commit_transaction()


def delete_revoked_credentials() -> None:
    cutoff = get_current_time() - REVOKED_CREDENTIAL_RETENTION
    db.session.execute(
        delete(Credential).where(
            Credential.state == CredentialState.REVOKED,
            ~IS_UNCONFIRMED,
            Credential.confirmed_at < cutoff,
        )
    )
    commit_transaction()
