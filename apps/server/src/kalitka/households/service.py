"""Changes of who belongs to a household."""

from uuid import UUID

from sqlalchemy import delete, select

from kalitka.accounts import schemas
from kalitka.accounts.models import OperatorAccount
from kalitka.accounts.service import add_account, verify_contract
from kalitka.authorization.access import build_account_filter
from kalitka.authorization.locks import lock_account, lock_accounts
from kalitka.core.database import commit_transaction, db
from kalitka.family.models import FamilyMember
from kalitka.family.service import lock_member, mark_member_revoked
from kalitka.households.models import ContractChange
from kalitka.households.removal import remove_household, remove_member_access
from kalitka.households.sessions import delete_sessions, list_session_ids
from kalitka.realtime.events import Resource, announce_change
from kalitka.users.models import User


def link_account(user_id: UUID, request: schemas.LinkAccountRequest) -> schemas.LinkAccountResult:
    # Verification comes first, so only the contract's owner learns that it is already linked.
    contract = verify_contract(request)
    # A new owner may link before `contract.changed` has removed the previous owner's household.
    for previous_account in lock_accounts(
        OperatorAccount.operator == request.operator,
        OperatorAccount.contract_no == contract.contract_no,
        OperatorAccount.owner_since < contract.owner_since,
    ):
        remove_household(previous_account)
    result = add_account(user_id, request.operator, contract)
    # A `contract.changed` since the verification found no account, so the contract is refetched.
    db.session.add(ContractChange(account_id=result.account.id))
    commit_transaction()
    return result


def unlink_account(user_id: UUID, account_id: UUID) -> None:
    _leave_account(user_id, lock_account(user_id, account_id))
    commit_transaction()


def revoke_member(holder_id: UUID, member_id: UUID) -> None:
    member = lock_member(holder_id, member_id)
    if member.user_id:
        remove_member_access(member.account_id, member.user_id)
    mark_member_revoked(member)
    announce_change(Resource.FAMILY, [holder_id])
    commit_transaction()


def delete_user(user_id: UUID) -> None:
    # Every transaction locks accounts before users. They are listed again under the user's lock,
    # which waits for a concurrent link or invitation and prevents any later one.
    lock_accounts(build_account_filter(user_id))
    phone = db.session.scalar(select(User.phone).filter_by(id=user_id).with_for_update())
    for account in lock_accounts(build_account_filter(user_id)):
        _leave_account(user_id, account)
    delete_sessions(list_session_ids(user_id))
    db.session.execute(delete(FamilyMember).filter_by(phone=phone))
    db.session.execute(delete(User).filter_by(id=user_id))
    commit_transaction()


def _leave_account(user_id: UUID, account: OperatorAccount) -> None:
    if account.user_id == user_id:
        remove_household(account)
        return
    remove_member_access(account.id, user_id)
    db.session.execute(delete(FamilyMember).filter_by(account_id=account.id, user_id=user_id))
    announce_change(Resource.FAMILY, [account.user_id])
