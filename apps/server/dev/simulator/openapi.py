"""Writes operator-openapi.json from the schemas that the server and the simulator share."""

import json
import re
from pathlib import Path
from typing import get_args

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from dev.simulator.errors import ERROR_STATUSES
from dev.simulator.operations import OPERATIONS, Operation
from kalitka.integrations.operator.events import OperatorEvent
from kalitka.integrations.operator.schemas import OperatorErrorBody, OperatorErrorCode

JsonObject = dict[str, object]

OUTPUT_PATH = Path(__file__).resolve().parents[2] / "operator-openapi.json"
REFERENCE_TEMPLATE = "#/components/schemas/{model}"
EVENT_SCHEMAS: tuple[type[BaseModel], ...] = get_args(get_args(OperatorEvent)[0])
WEBHOOK_HEADERS = ["webhook-id", "webhook-timestamp", "webhook-signature"]
COMMON_ERRORS = [
    OperatorErrorCode.UNAUTHORIZED,
    OperatorErrorCode.INVALID_REQUEST,
    OperatorErrorCode.UNAVAILABLE,
]
PARAMETER_SCHEMAS: dict[str, JsonObject] = {
    "credentialId": {"type": "string", "format": "uuid"},
    "peerId": {"type": "string", "format": "uuid"},
    "version": {"type": "integer", "minimum": 1},
}


def build_document() -> JsonObject:
    paths: dict[str, JsonObject] = {}
    models: list[type[BaseModel]] = [OperatorErrorBody, *EVENT_SCHEMAS]
    for operation in OPERATIONS:
        method, path = operation.route.split()
        paths.setdefault(path, {})[method.lower()] = _describe_operation(operation)
        models += filter(None, [operation.request, operation.response])
    _, definitions = models_json_schema(
        [(model, "validation") for model in models], ref_template=REFERENCE_TEMPLATE
    )
    return {
        "openapi": "3.1.0",
        "info": {
            "title": "Kalitka operator API",
            "version": "1.0.0",
            "description": "Implemented by an operator backend. See docs/operator-api.md.",
        },
        "security": [{"apiToken": []}],
        "paths": paths,
        "webhooks": {
            event.model_fields["type"].default: {"post": _describe_webhook(event)}
            for event in EVENT_SCHEMAS
        },
        "components": {
            "securitySchemes": {"apiToken": {"type": "http", "scheme": "bearer"}},
            "schemas": definitions["$defs"],
        },
    }


def _describe_operation(operation: Operation) -> JsonObject:
    path_parameters = re.findall(r"{(\w+)}", operation.route)
    description: JsonObject = {
        "operationId": operation.id,
        "summary": operation.summary,
        "parameters": [
            *(_describe_parameter(name, "path") for name in path_parameters),
            *(_describe_parameter(name, "query") for name in operation.query_parameters),
        ],
        "responses": _describe_success(operation) | _describe_errors(operation),
    }
    if operation.request:
        description["requestBody"] = {"required": True, **_describe_body(operation.request)}
    return description


def _describe_success(operation: Operation) -> JsonObject:
    if operation.response:
        return {"200": {"description": "Success", **_describe_body(operation.response)}}
    if operation.returns_jpeg:
        return {"200": {"description": "A JPEG image", "content": {"image/jpeg": {}}}}
    return {"204": {"description": "Success"}}


def _describe_errors(operation: Operation) -> JsonObject:
    codes_by_status: dict[int, list[str]] = {}
    for code in operation.errors + COMMON_ERRORS:
        codes_by_status.setdefault(ERROR_STATUSES[code].value, []).append(f"`{code}`")
    return {
        str(status): {"description": " or ".join(codes), **_describe_body(OperatorErrorBody)}
        for status, codes in sorted(codes_by_status.items())
    }


def _describe_webhook(event: type[BaseModel]) -> JsonObject:
    return {
        "summary": event.__doc__,
        "security": [],
        "parameters": [_describe_parameter(name, "header") for name in WEBHOOK_HEADERS],
        "requestBody": {"required": True, **_describe_body(event)},
        "responses": {
            "2XX": {"description": "Processed, now or in an earlier delivery"},
            "429": {"description": "Not processed; retry with the same webhook-id"},
            "4XX": {"description": "Invalid signature, timestamp or body; do not retry"},
            "5XX": {"description": "Not processed; retry with the same webhook-id"},
        },
    }


def _describe_parameter(name: str, location: str) -> JsonObject:
    schema = PARAMETER_SCHEMAS.get(name, {"type": "string"})
    return {"name": name, "in": location, "required": True, "schema": schema}


def _describe_body(model: type[BaseModel]) -> JsonObject:
    reference = REFERENCE_TEMPLATE.format(model=model.__name__)
    return {"content": {"application/json": {"schema": {"$ref": reference}}}}


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_document(), indent=2) + "\n")
