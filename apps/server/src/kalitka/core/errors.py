"""API errors. A feature subclasses one of them and sets the `code` that the app translates."""

from collections.abc import Mapping

from pydantic import ValidationError

from kalitka.core.schemas import ResponseSchema


class ErrorResponse(ResponseSchema, json_schema_serialization_defaults_required=False):
    code: str
    message: str
    fields: dict[str, str] | None = None
    retry_after_seconds: int | None = None


class ApiError(Exception):
    status = 400
    code = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        fields: Mapping[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.fields = dict(fields) if fields else None
        self.retry_after_seconds = retry_after_seconds


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class ConflictError(ApiError):
    status = 409
    code = "conflict"


class GoneError(ApiError):
    status = 410
    code = "gone"


class InvalidInputError(ApiError):
    status = 422
    code = "invalid_input"


class RateLimitError(ApiError):
    status = 429
    code = "rate_limited"


class BadGatewayError(ApiError):
    status = 502
    code = "operator_unavailable"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    """Keep each field's error type and drop its input, which may be a password."""
    fields = {
        ".".join(map(str, detail["loc"])) or "body": detail["type"] for detail in error.errors()
    }
    return InvalidInputError(f"Invalid fields: {', '.join(fields)}", fields=fields)
