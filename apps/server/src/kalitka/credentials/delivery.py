"""Sends credentials to their operator until it confirms their version.

The request that changed a credential sends it, so a change needs neither Redis nor a worker.
A periodic task resends the rest. The operator ignores older versions, so runs may overlap.
"""

from collections.abc import Iterable
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select, update

from kalitka.authorization.recipients import select_holder_ids, select_resident_ids
from kalitka.core.batches import iterate_until_timeout
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db, release_connection, run_batch_after_commit
from kalitka.core.settings import OperatorId
from kalitka.credentials.models import IS_UNCONFIRMED, Credential, CredentialState
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.errors import OperatorError, OperatorUnavailableError
from kalitka.integrations.operator.schemas import CredentialKind, OperatorCredential
from kalitka.realtime.events import Resource, announce_change

BATCH_SIZE = 500
# No request starts after this time, so a hanging operator occupies a process for one timeout.
BATCH_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


def send_credentials_after_commit(credential_ids: Iterable[UUID]) -> None:
    run_batch_after_commit(_send_changed_credentials, list(credential_ids))


def send_unconfirmed_credentials(operator: OperatorId, *conditions: ColumnElement[bool]) -> None:
    credentials = _list_unconfirmed_credentials(operator, *conditions)
    for credential in iterate_until_timeout(credentials, BATCH_TIMEOUT_SECONDS):
        try:
            _send_credential(credential)
        except OperatorError as error:
            _record_failure(credential, error)
            if isinstance(error, OperatorUnavailableError):
                return
        else:
            _record_confirmation(credential)


def _send_changed_credentials(credential_ids: set[UUID]) -> None:
    for operator in OperatorId:
        send_unconfirmed_credentials(operator, Credential.id.in_(credential_ids))


def _list_unconfirmed_credentials(
    operator: OperatorId, *conditions: ColumnElement[bool]
) -> list[Credential]:
    statement = (
        select(Credential)
        .where(Credential.operator == operator, IS_UNCONFIRMED, *conditions)
        # A credential that keeps failing goes last, so it cannot block the others.
        .order_by(Credential.failed_at.nulls_first())
        .limit(BATCH_SIZE)
        .execution_options(populate_existing=True)
    )
    credentials = list(db.session.scalars(statement))
    release_connection()
    return credentials


def _send_credential(credential: Credential) -> None:
    client = get_operator_client(credential.operator)
    if credential.state is CredentialState.REVOKED:
        client.delete_credential(credential.id, version=credential.version)
        return
    client.put_credential(
        OperatorCredential(
            id=credential.id,
            version=credential.version,
            kind=credential.kind,
            value=credential.value,
            door_ids=credential.external_door_ids,
            valid_from=credential.valid_from,
            valid_to=credential.valid_to,
        )
    )


def _record_failure(credential: Credential, error: OperatorError) -> None:
    logger.warning("credential_send_failed", credential_id=str(credential.id), error=repr(error))
    db.session.execute(
        update(Credential).filter_by(id=credential.id).values(failed_at=get_current_time())
    )
    commit_transaction()


def _record_confirmation(credential: Credential) -> None:
    db.session.execute(
        update(Credential)
        .where(Credential.id == credential.id, Credential.confirmed_version < credential.version)
        .values(
            confirmed_version=credential.version, confirmed_at=get_current_time(), failed_at=None
        )
    )
    if credential.address_id:
        _announce_confirmation(credential.address_id, credential)
    commit_transaction()


def _announce_confirmation(address_id: UUID, credential: Credential) -> None:
    if credential.kind is CredentialKind.FACE:
        announce_change(Resource.FACES, select_resident_ids([address_id]))
    else:
        # Only the credentials of a pass have a validity window.
        resource = Resource.PASSES if credential.valid_to else Resource.VEHICLES
        announce_change(resource, select_holder_ids([address_id]))
