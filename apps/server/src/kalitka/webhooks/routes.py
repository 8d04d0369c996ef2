from http import HTTPStatus

import structlog
from flask import Blueprint, Response, request
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from kalitka.core.errors import (
    InvalidInputError,
    ServiceUnavailableError,
    UnauthorizedError,
    convert_validation_error,
)
from kalitka.core.public_views import allow_anonymous
from kalitka.core.settings import OperatorId, get_settings
from kalitka.error_handlers import handle_api_error
from kalitka.integrations.operator.events import parse_event
from kalitka.webhooks import service

# A webhook carries its JPEG inline, so it needs more than the API's body limit.
MAX_WEBHOOK_BODY_BYTES = 1024 * 1024
MAX_WEBHOOK_ID_LENGTH = 200

logger = structlog.get_logger()
blueprint = Blueprint("webhooks", __name__)


@blueprint.post(f"/webhooks/<any({', '.join(OperatorId)}):operator_id>")
@allow_anonymous
def receive_webhook(operator_id: str) -> Response:
    operator = OperatorId(operator_id)
    request.max_content_length = MAX_WEBHOOK_BODY_BYTES
    _verify_signature(operator)
    webhook_id = request.headers["webhook-id"]
    if len(webhook_id) > MAX_WEBHOOK_ID_LENGTH:
        raise InvalidInputError(f"webhook-id is longer than {MAX_WEBHOOK_ID_LENGTH} characters")
    try:
        event = parse_event(request.get_data())
    except ValidationError as error:
        raise convert_validation_error(error) from None
    service.process_webhook(operator, webhook_id, event)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.errorhandler(IntegrityError)
def request_redelivery(error: IntegrityError) -> Response:
    """One of the event's addresses was unlinked meanwhile, and the others still need the event."""
    logger.warning("webhook_conflict", error=repr(error))
    return handle_api_error(ServiceUnavailableError("The event conflicts with a concurrent change"))


def _verify_signature(operator: OperatorId) -> None:
    verifier = Webhook(get_settings().get_operator(operator).webhook_secret.get_secret_value())
    try:
        verifier.verify(request.get_data(), dict(request.headers), json_parse=False)
    except WebhookVerificationError as error:
        raise UnauthorizedError(f"Webhook verification failed: {error}") from None
