from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kalitka.authorization.caller import get_caller, get_user_rate_limit_key
from kalitka.clips import media_routes, service
from kalitka.clips.schemas import ClipExport, ClipExportPage, CreateExportRequest
from kalitka.core.openapi import define_operation
from kalitka.core.pagination import PageQuery
from kalitka.core.rate_limits import limiter

MAX_EXPORTS_PER_HOUR = 60

blueprint = Blueprint("clips", __name__)
blueprint.register_blueprint(media_routes.blueprint)


@blueprint.post("/exports")
@limiter.limit(f"{MAX_EXPORTS_PER_HOUR}/hour", key_func=get_user_rate_limit_key)
@define_operation(
    tag="exports", response=ClipExport, status=HTTPStatus.CREATED, errors=[HTTPStatus.CONFLICT]
)
def create_export(json: CreateExportRequest) -> ClipExport:
    """Queue an export of up to 10 minutes. Repeat the request to retry a failed export."""
    return service.create_export(get_caller(), json)


@blueprint.get("/exports")
@define_operation(tag="exports", response=ClipExportPage)
def list_exports(query: PageQuery) -> ClipExportPage:
    """List the caller's exports of the last seven days, newest first."""
    return service.list_exports(get_caller(), query)


@blueprint.get("/exports/<uuid:export_id>")
@define_operation(tag="exports", response=ClipExport)
def get_export(export_id: UUID) -> ClipExport:
    """Get one export."""
    return service.get_export(get_caller(), export_id)
