"""Removal of access, which spans every feature."""

from uuid import UUID

from sqlalchemy import delete

from kalitka.accounts.models import OperatorAccount
from kalitka.core.database import commit_transaction, db
from kalitka.family.models import FamilyMember
from kalitka.households.sessions import delete_sessions, list_session_ids
from kalitka.realtime.events import SocketEvent, announce_event
from kalitka.users.models import User


def unlink_account(user_id: UUID, account: OperatorAccount) -> None:
    if account.user_id == user_id:
        db.session.delete(account)
    else:
        db.session.execute(delete(FamilyMember).filter_by(account_id=account.id, user_id=user_id))
    announce_event(SocketEvent.ACCESS_REVOKED, {}, [user_id])
    commit_transaction()


def delete_user(user_id: UUID) -> None:
    db.session.execute(delete(OperatorAccount).filter_by(user_id=user_id))
    delete_sessions(list_session_ids(user_id))
    db.session.execute(delete(User).filter_by(id=user_id))
    commit_transaction()
