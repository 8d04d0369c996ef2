from sqlalchemy import func, select

from kalitka.core.database import db


def acquire_advisory_lock(key: str) -> None:
    """Lock `key` until the transaction ends, where there is no row to lock yet."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
