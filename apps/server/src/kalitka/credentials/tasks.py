from datetime import timedelta

from sqlalchemy import delete

from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import define_periodic_operator_task, define_periodic_task
from kalitka.credentials.delivery import send_unconfirmed_credentials
from kalitka.credentials.models import IS_UNCONFIRMED, Credential, CredentialState
from kalitka.credentials.revocation import revoke_credentials

RESEND_INTERVAL = timedelta(seconds=5)
# The operator enforces the validity window itself, so revoking afterwards only frees its storage.
EXPIRED_CREDENTIAL_RETENTION = timedelta(days=1)
REVOKED_CREDENTIAL_RETENTION = timedelta(days=90)


@define_periodic_operator_task(RESEND_INTERVAL)
def resend_credentials(operator: str) -> None:
    send_unconfirmed_credentials(OperatorId(operator))


@define_periodic_task(timedelta(minutes=10))
def delete_old_credentials() -> None:
    now = get_current_time()
    db.session.execute(
        delete(Credential).where(
            Credential.state == CredentialState.REVOKED,
            ~IS_UNCONFIRMED,
            Credential.confirmed_at < now - REVOKED_CREDENTIAL_RETENTION,
        )
    )
    revoke_credentials(
        Credential.state == CredentialState.GRANTED,
        Credential.valid_to < now - EXPIRED_CREDENTIAL_RETENTION,
    )
    commit_transaction()
