from datetime import timedelta

from sqlalchemy import delete

from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.family.models import FamilyMember

REVOKED_MEMBER_RETENTION = timedelta(days=30)


def delete_revoked_members() -> None:
    cutoff = get_current_time() - REVOKED_MEMBER_RETENTION
    db.session.execute(delete(FamilyMember).where(FamilyMember.revoked_at < cutoff))
    commit_transaction()
