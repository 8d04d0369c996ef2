"""What a view needs from the current request, and the conversion of its result."""

from http import HTTPStatus
from typing import TypeVar

from flask import Response, current_app, request
from pydantic import BaseModel
from pydantic_core import to_json

from dev.simulator.runtime import Simulator

EXTENSION_NAME = "simulator"

BodyT = TypeVar("BodyT", bound=BaseModel)


def get_simulator() -> Simulator:
    simulator: Simulator = current_app.extensions[EXTENSION_NAME]
    return simulator


def parse_body(schema: type[BodyT]) -> BodyT:
    return schema.model_validate_json(request.get_data() or b"{}")


def build_response(body: object = None, status: HTTPStatus = HTTPStatus.OK) -> Response:
    if body is None:
        return Response(status=HTTPStatus.NO_CONTENT)
    return Response(to_json(body, by_alias=True), status=status, mimetype="application/json")
