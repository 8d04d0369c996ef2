"""The account's row lock, which serialises every grant and removal of access in a household.

It makes limits hold under parallel requests, and keeps a grant from outliving a concurrent
removal. Access is checked again under the lock, because a removal may have committed meanwhile.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from kalitka.accounts.models import OperatorAccount
from kalitka.authorization.access import (
    AddressAccess,
    require_account_access,
    require_address_access,
    require_holder_access,
)
from kalitka.authorization.errors import HolderOnlyError
from kalitka.core.database import db


def lock_accounts(*conditions: ColumnElement[bool]) -> Sequence[OperatorAccount]:
    # A fixed order keeps transactions that lock several accounts from deadlocking.
    return db.session.scalars(
        select(OperatorAccount).where(*conditions).order_by(OperatorAccount.id).with_for_update()
    ).all()


def lock_account(user_id: UUID, account_id: UUID) -> OperatorAccount:
    lock_accounts(OperatorAccount.id == require_account_access(user_id, account_id).id)
    return require_account_access(user_id, account_id)


def lock_held_account(user_id: UUID, account_id: UUID) -> OperatorAccount:
    account = lock_account(user_id, account_id)
    if account.user_id != user_id:
        raise HolderOnlyError(f"The action requires role=holder at account_id={account_id}")
    return account


def lock_address(user_id: UUID, address_id: UUID) -> AddressAccess:
    lock_accounts(OperatorAccount.id == require_address_access(user_id, address_id).account.id)
    return require_address_access(user_id, address_id)


def lock_held_address(user_id: UUID, address_id: UUID) -> AddressAccess:
    lock_accounts(OperatorAccount.id == require_holder_access(user_id, address_id).account.id)
    return require_holder_access(user_id, address_id)
