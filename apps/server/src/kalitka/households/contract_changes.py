"""Applies `contract.changed`, which names a contract without describing the change.

The change is stored with the webhook's receipt and the contract is fetched after the commit.
A periodic task repeats the fetch until it succeeds.
"""

from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, select, update

from kalitka.accounts.models import OperatorAccount
from kalitka.authorization.locks import lock_accounts
from kalitka.core.batches import iterate_until_timeout
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db, release_connection
from kalitka.core.settings import OperatorId
from kalitka.households.contract_updates import update_household
from kalitka.households.models import ContractChange
from kalitka.households.removal import remove_household
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.errors import ContractNotFoundError, OperatorError
from kalitka.integrations.operator.schemas import Contract

BATCH_SIZE = 50
BATCH_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


def apply_pending_changes(operator: OperatorId, *conditions: ColumnElement[bool]) -> None:
    changes = db.session.execute(
        select(ContractChange.id, OperatorAccount)
        .join(OperatorAccount)
        .where(OperatorAccount.operator == operator, *conditions)
        # A contract that keeps failing goes last, so it cannot block the others.
        .order_by(ContractChange.attempted_at.nulls_first())
        .limit(BATCH_SIZE)
    ).all()
    release_connection()
    for change_id, account in iterate_until_timeout(changes, BATCH_TIMEOUT_SECONDS):
        _attempt_change(change_id, account)


def _attempt_change(change_id: UUID, account: OperatorAccount) -> None:
    db.session.execute(
        update(ContractChange).filter_by(id=change_id).values(attempted_at=get_current_time())
    )
    commit_transaction()
    try:
        contract = _fetch_contract(account)
    except OperatorError as error:
        logger.warning("contract_fetch_failed", account_id=str(account.id), error=repr(error))
        return
    _apply_change(change_id, account, contract)
    commit_transaction()


def _fetch_contract(account: OperatorAccount) -> Contract | None:
    """Return None for a terminated contract."""
    try:
        return get_operator_client(account.operator).get_contract(account.contract_no)
    except ContractNotFoundError:
        return None


def _apply_change(change_id: UUID, account: OperatorAccount, contract: Contract | None) -> None:
    lock_accounts(OperatorAccount.id == account.id)
    statement = delete(ContractChange).filter_by(id=change_id).returning(ContractChange.id)
    # Without the row, `contract` may be stale: a newer change or an unlink has superseded it.
    if db.session.scalar(statement) is None:
        return
    if contract is None or contract.owner_since != account.owner_since:
        remove_household(account)
    else:
        update_household(account, contract)
