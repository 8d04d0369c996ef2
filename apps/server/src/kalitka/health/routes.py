from flask import Blueprint, Response, abort, request
from prometheus_client.exposition import choose_encoder
from sqlalchemy import select

from kalitka.core.database import db
from kalitka.core.metrics import create_registry
from kalitka.core.public_views import allow_anonymous
from kalitka.credentials.metrics import UnconfirmedCredentialCollector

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


@blueprint.get("/metrics")
@allow_anonymous
def get_metrics() -> Response:
    # Prometheus connects directly. A request that passed a proxy came from the internet.
    if "X-Forwarded-For" in request.headers:
        abort(404)
    registry = create_registry()
    registry.register(UnconfirmedCredentialCollector())
    encode_metrics, content_type = choose_encoder(request.headers.get("Accept", ""))
    return Response(encode_metrics(registry), content_type=content_type)
