"""Turns every exception into the API's error body."""

import structlog
from flask import Flask, Response, jsonify
from flask_limiter import RateLimitExceeded
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException

from kalitka.core.errors import (
    ApiError,
    BadGatewayError,
    ErrorResponse,
    NotFoundError,
    ServiceUnavailableError,
)
from kalitka.core.rate_limits import build_rate_limit_error, limiter
from kalitka.integrations.object_storage import ObjectNotFoundError, ObjectStorageError
from kalitka.integrations.operator.errors import OperatorError

logger = structlog.get_logger()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit_error)
    app.register_error_handler(OperatorError, _handle_operator_error)
    app.register_error_handler(ObjectStorageError, _handle_storage_error)
    app.register_error_handler(ObjectNotFoundError, _handle_missing_object)
    app.register_error_handler(sqlalchemy_errors.OperationalError, _handle_database_error)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, _handle_database_error)
    app.register_error_handler(sqlalchemy_errors.IntegrityError, _handle_integrity_error)
    app.register_error_handler(sqlalchemy_errors.NoResultFound, _handle_concurrent_deletion)
    app.register_error_handler(StaleDataError, _handle_concurrent_deletion)
    # Flask logs any other exception and passes it here as InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_error)


def _build_error_response(status: int, body: ErrorResponse) -> Response:
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = status
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(
        code=error.code,
        message=str(error),
        fields=error.fields,
        retry_after_seconds=error.retry_after_seconds,
    )
    return _build_error_response(error.status, body)


def _handle_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    body = ErrorResponse(code=code, message=error.description or error.name)
    response = _build_error_response(error.code or 500, body)
    # Status 405 needs its Allow header, and 416 its Content-Range.
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def _handle_rate_limit_error(error: RateLimitExceeded) -> Response:
    reset_timestamp = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    return handle_api_error(build_rate_limit_error(error.limit.limit, reset_timestamp))


def _handle_operator_error(error: OperatorError) -> Response:
    logger.warning("operator_request_failed", error=repr(error))
    return handle_api_error(BadGatewayError("The operator did not complete the request"))


def _handle_storage_error(error: ObjectStorageError) -> Response:
    logger.warning("object_storage_request_failed", error=repr(error))
    return handle_api_error(ServiceUnavailableError("Object storage is unavailable"))


def _handle_missing_object(_error: ObjectNotFoundError) -> Response:
    return handle_api_error(NotFoundError("The stored file was not found"))


def _handle_integrity_error(error: sqlalchemy_errors.IntegrityError) -> Response:
    if not isinstance(error.orig, ForeignKeyViolation):
        raise error
    return _handle_concurrent_deletion(error)


def _handle_concurrent_deletion(error: sqlalchemy_errors.SQLAlchemyError) -> Response:
    """An unlink or a sign-out can delete a row between the access check and the row's use."""
    logger.warning("row_deleted_during_request", error=repr(error))
    return handle_api_error(NotFoundError("The resource was deleted during the request"))


def _handle_database_error(error: sqlalchemy_errors.SQLAlchemyError) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return handle_api_error(ServiceUnavailableError("The database is unavailable"))
