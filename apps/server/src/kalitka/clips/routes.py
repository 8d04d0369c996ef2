from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.clips import media_routes, queries, schemas, service
from kalitka.core.openapi import define_operation
from kalitka.core.pagination import PageQuery
from kalitka.core.rate_limits import limiter

CREATE_LIMIT_PER_USER = "60/hour"

blueprint = Blueprint("clips", __name__)
blueprint.register_blueprint(media_routes.blueprint)


@blueprint.post("/exports")
@define_operation(
    tag="exports", response=schemas.ClipExport, status=HTTPStatus.CREATED, errors=[409]
)
@limiter.limit(CREATE_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def create_export(json: schemas.CreateExportRequest) -> schemas.ClipExport:
    """Queue an export of up to 10 minutes. Repeat the request to retry a failed export."""
    return service.create_export(get_caller(), json)


@blueprint.get("/exports")
@define_operation(tag="exports", response=schemas.ClipExportPage)
def list_exports(query: PageQuery) -> schemas.ClipExportPage:
    """List the caller's exports of the last seven days, newest first."""
    return queries.list_exports(get_caller(), query)


@blueprint.get("/exports/<uuid:export_id>")
@define_operation(tag="exports", response=schemas.ClipExport)
def get_export(export_id: UUID) -> schemas.ClipExport:
    """Get one export."""
    return queries.get_export(get_caller(), export_id)
