"""The versioned credentials that an operator holds."""

from datetime import datetime
from uuid import UUID

from dev.simulator.state import OperatorState
from kalitka.integrations.operator.schemas import CredentialKind, OperatorCredential


def put_credential(operator: OperatorState, credential: OperatorCredential) -> None:
    if credential.version <= operator.credential_versions.get(credential.id, 0):
        return
    operator.credential_versions[credential.id] = credential.version
    operator.credentials[credential.id] = credential


def delete_credential(operator: OperatorState, credential_id: UUID, version: int) -> None:
    if version <= operator.credential_versions.get(credential_id, 0):
        return
    operator.credential_versions[credential_id] = version
    operator.credentials.pop(credential_id, None)
    operator.faces.pop(credential_id, None)
    disarm_enrolment(operator, credential_id)


def is_credential_deleted(operator: OperatorState, credential_id: UUID) -> bool:
    return (
        credential_id in operator.credential_versions and credential_id not in operator.credentials
    )


def disarm_enrolment(operator: OperatorState, credential_id: UUID) -> None:
    operator.armed_enrolments_by_door = {
        door_id: enrolment
        for door_id, enrolment in operator.armed_enrolments_by_door.items()
        if enrolment.credential_id != credential_id
    }


def list_valid_credentials(
    operator: OperatorState, kind: CredentialKind, door_id: str, instant: datetime
) -> list[OperatorCredential]:
    return [
        credential
        for credential in operator.credentials.values()
        if credential.kind is kind
        and door_id in credential.door_ids
        and (credential.valid_from is None or credential.valid_from <= instant)
        and (credential.valid_to is None or instant < credential.valid_to)
    ]
