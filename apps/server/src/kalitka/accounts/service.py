from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kalitka.accounts import schemas
from kalitka.accounts.contract_import import import_contract
from kalitka.accounts.errors import (
    ContractAlreadyLinkedError,
    ContractHasHolderError,
    WrongContractCodeError,
    WrongContractPasswordError,
)
from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.service import list_addresses
from kalitka.authorization.access import build_account_filter
from kalitka.core.database import db, release_connection
from kalitka.core.settings import OperatorId
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.errors import ContractNotFoundError, WrongCredentialsError
from kalitka.integrations.operator.schemas import Contract
from kalitka.realtime.events import announce_access_change


def list_accounts(user_id: UUID) -> list[schemas.OperatorAccount]:
    accounts = db.session.scalars(
        select(OperatorAccount)
        .where(build_account_filter(user_id))
        .order_by(OperatorAccount.linked_at)
    )
    return [_serialize_account(account, user_id) for account in accounts]


def _find_account(operator: OperatorId, contract_no: str) -> OperatorAccount | None:
    return db.session.scalar(
        select(OperatorAccount).filter_by(operator=operator, contract_no=contract_no)
    )


def send_link_code(request: schemas.ContractReference) -> None:
    release_connection()
    # The response must not reveal which contract numbers exist.
    with suppress(ContractNotFoundError):
        get_operator_client(request.operator).send_contract_code(request.contract_no)


def add_account(
    user_id: UUID, operator: OperatorId, contract: Contract
) -> schemas.LinkAccountResult:
    """Link a verified contract in the caller's transaction."""
    account = _create_account(user_id, operator, contract)
    import_contract(account, contract)
    announce_access_change([user_id])
    return schemas.LinkAccountResult(
        account=_serialize_account(account, user_id),
        addresses=[
            address for address in list_addresses(user_id) if address.account_id == account.id
        ],
    )


def verify_contract(request: schemas.LinkAccountRequest) -> Contract:
    release_connection()
    try:
        return get_operator_client(request.operator).verify_contract(
            request.contract_no, password=request.password, sms_code=request.code
        )
    except (ContractNotFoundError, WrongCredentialsError):
        if request.password:
            raise WrongContractPasswordError("contractNo or password is wrong") from None
        raise WrongContractCodeError("contractNo or code is wrong") from None


def _create_account(user_id: UUID, operator: OperatorId, contract: Contract) -> OperatorAccount:
    account = db.session.scalar(
        insert(OperatorAccount)
        .values(
            user_id=user_id,
            operator=operator,
            contract_no=contract.contract_no,
            owner_since=contract.owner_since,
        )
        .on_conflict_do_nothing()
        .returning(OperatorAccount)
    )
    if account:
        return account
    existing_account = _find_account(operator, contract.contract_no)
    if existing_account and existing_account.user_id == user_id:
        raise ContractAlreadyLinkedError(f"contractNo={contract.contract_no} is already linked")
    raise ContractHasHolderError(
        f"contractNo={contract.contract_no} is linked by another user; "
        "ask the holder for an invitation or call the operator"
    )


def _serialize_account(account: OperatorAccount, user_id: UUID) -> schemas.OperatorAccount:
    return schemas.OperatorAccount(
        id=account.id,
        user_id=user_id,
        operator=account.operator,
        contract_no=account.contract_no,
        role=account.get_role(user_id),
        linked_at=account.linked_at,
    )
