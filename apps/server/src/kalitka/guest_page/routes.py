"""The page behind a pass's link. Only a POST opens a door, because messengers prefetch links."""

from contextlib import suppress
from http import HTTPStatus
from uuid import UUID

import structlog
from flask import Blueprint, redirect, request, url_for
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from werkzeug import Response
from werkzeug.exceptions import HTTPException

from kalitka.core.clock import get_current_time
from kalitka.core.errors import BadGatewayError, NotFoundError, RateLimitError
from kalitka.core.public_views import allow_anonymous
from kalitka.core.rate_limits import limit_by_key, limiter
from kalitka.guest_page import schemas, service
from kalitka.guest_page.rendering import negotiate_language, render_notice, render_pass
from kalitka.passes.models import PassState
from kalitka.passes.queries import GUEST_PAGE_PATH

# Carrier NAT puts thousands of phones behind one client address.
REQUEST_LIMIT_PER_CLIENT_ADDRESS = "600/minute"
VIEW_LIMIT_PER_PASS = "60/minute"
OPEN_LIMIT_PER_PASS = "10/minute;200/day"

logger = structlog.get_logger()
blueprint = Blueprint(
    "guest_page", __name__, url_prefix=GUEST_PAGE_PATH, template_folder="templates"
)


@blueprint.get("/", defaults={"token": ""})
@blueprint.get("/<path:token>")
@allow_anonymous
@limiter.limit(REQUEST_LIMIT_PER_CLIENT_ADDRESS)
def show_pass(token: str) -> Response:
    guest_pass = service.require_pass(token)
    with limit_by_key(VIEW_LIMIT_PER_PASS, guest_pass.id):
        state = guest_pass.get_state(get_current_time())
        if state is not PassState.ACTIVE:
            return render_notice(state, HTTPStatus.GONE)
        form_key = request.args.get("key", type=UUID)
        opening = service.find_recent_opening(guest_pass.id, form_key) if form_key else None
        return render_pass(service.describe_pass(guest_pass), opening)


@blueprint.post("/<path:token>")
@allow_anonymous
@limiter.limit(REQUEST_LIMIT_PER_CLIENT_ADDRESS)
def open_door(token: str) -> Response:
    """Redirect to the page, which shows the logged result or why the pass is not valid."""
    guest_pass = service.require_pass(token)
    form = schemas.OpenDoorForm.model_validate(request.form.to_dict())
    if guest_pass.is_valid_at(get_current_time()):
        with (
            limit_by_key(OPEN_LIMIT_PER_PASS, guest_pass.id),
            suppress(BadGatewayError),
        ):
            service.open_guest_door(guest_pass, form)
    page_url = url_for(
        ".show_pass",
        token=token,
        lang=negotiate_language(),
        key=form.key,
        _anchor=str(form.door_id),
    )
    return redirect(page_url, HTTPStatus.SEE_OTHER)


@blueprint.errorhandler(NotFoundError)
def handle_unknown_link(_error: NotFoundError) -> Response:
    return render_notice("not_found", HTTPStatus.NOT_FOUND)


@blueprint.errorhandler(RateLimitError)
@blueprint.errorhandler(RateLimitExceeded)
def handle_rate_limit_error(_error: RateLimitError | RateLimitExceeded) -> Response:
    return render_notice("rate_limited", HTTPStatus.TOO_MANY_REQUESTS)


@blueprint.errorhandler(HTTPException)
@blueprint.errorhandler(ValidationError)
def handle_invalid_form(_error: HTTPException | ValidationError) -> Response:
    return render_notice("failed", HTTPStatus.BAD_REQUEST)


@blueprint.errorhandler(Exception)
def handle_unexpected_error(error: Exception) -> Response:
    # Flask's own log line for an unhandled exception would contain the link.
    logger.error("guest_page_failed", exc_info=error)
    return render_notice("failed", HTTPStatus.INTERNAL_SERVER_ERROR)
