"""Request validation and the OpenAPI document, both derived from Pydantic schemas."""

import inspect
from collections.abc import Callable, Sequence
from functools import wraps
from http import HTTPStatus

from flask import Response, request
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from spectree import Response as ResponseSpecification
from spectree import SpecTree

from kalitka.core.errors import ApiError, ErrorResponse, InvalidInputError, convert_validation_error
from kalitka.core.public_views import allow_anonymous

COMMON_ERROR_STATUSES = (400, 401, 404, 413, 415, 422, 429, 503)


def _raise_validation_error(
    _request: object, _response: object, error: Exception | None, *_context: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


api = SpecTree(
    "flask",
    title="Kalitka API",
    version="1.0.0",
    mode="strict",
    annotations=True,
    before=_raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[{"name": "accessToken", "data": {"type": "http", "scheme": "bearer"}}],
    security={"accessToken": []},
)


def _require_json_object() -> None:
    """spectree would skip a form body, and read malformed JSON, `null` or `[]` as `{}`."""
    try:
        body = request.get_json()
    except RecursionError:
        raise ApiError("The JSON body is nested too deeply") from None
    if not isinstance(body, dict):
        raise InvalidInputError("The JSON body is not an object", fields={"body": "model_type"})


def define_operation(
    *,
    tag: str,
    response: type[BaseModel] | None = None,
    status: int = HTTPStatus.OK,
    errors: Sequence[int] = (),
    is_public: bool = False,
) -> Callable[[Callable[..., BaseModel | None]], Callable[..., Response]]:
    """Validate a view's `json`, `query` and `headers` parameters and add it to the document.

    The view's name is the operation id. An operation without `response` answers 204.
    """
    success_status = int(status if response else HTTPStatus.NO_CONTENT)
    responses: dict[str, type[BaseModel] | None] = {f"HTTP_{success_status}": response}
    responses |= {
        f"HTTP_{code}": ErrorResponse for code in sorted({*COMMON_ERROR_STATUSES, *errors})
    }

    def decorate_view(view: Callable[..., BaseModel | None]) -> Callable[..., Response]:
        has_body = "json" in inspect.signature(view).parameters

        @api.validate(
            resp=ResponseSpecification(**responses),
            tags=[tag],
            operation_id=to_camel(view.__name__),
            security={} if is_public else None,
        )
        @wraps(view)
        def call_view(**arguments: object) -> tuple[BaseModel | str, int]:
            return view(**arguments) or "", success_status

        @wraps(call_view)
        def handle_request(**path_parameters: object) -> Response:
            if has_body:
                _require_json_object()
            http_response: Response = call_view(**path_parameters)
            return http_response

        return allow_anonymous(handle_request) if is_public else handle_request

    return decorate_view
