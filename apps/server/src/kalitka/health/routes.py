from flask import Blueprint
from sqlalchemy import select

from kalitka.core.database import db
from kalitka.core.public_views import allow_anonymous

blueprint = Blueprint("health", __name__)


@blueprint.get("/health/live")
@allow_anonymous
def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/health/ready")
@allow_anonymous
def check_readiness() -> dict[str, str]:
    # Only PostgreSQL is checked: doors open while Redis, S3 or MediaMTX is down.
    db.session.execute(select(1))
    return {"status": "ok"}
