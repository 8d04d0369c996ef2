from sqlalchemy import delete, or_

from kalitka.auth.challenges import CODE_LIFETIME
from kalitka.auth.models import SignInChallenge
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db


def delete_expired_challenges() -> None:
    now = get_current_time()
    db.session.execute(
        delete(SignInChallenge).where(
            or_(SignInChallenge.sent_at.is_(None), SignInChallenge.sent_at < now - CODE_LIFETIME),
            SignInChallenge.attempts_reset_at < now,
        )
    )
    commit_transaction()
