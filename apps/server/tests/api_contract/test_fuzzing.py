"""Schemathesis sends valid and invalid requests for every operation, as the holder."""

import re

import hypothesis
import pytest
import schemathesis
from pydantic.alias_generators import to_snake
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.access_table import API_ENDPOINTS
from tests.support.actors import Actor
from tests.support.endpoints import OPENAPI_PATH, get_operation_id, match_route
from tests.support.storage import clear_redis

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
UUID_PATTERN = re.compile(r"[0-9a-fA-F-]{36}")

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {
            "mode": "all",
            "max-examples": 10,
            "database": "none",
            "with-security-parameters": False,
        },
        "phases": {"coverage": {"unexpected-methods": []}},
    }
)
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@pytest.fixture(scope="module")
def endpoints_by_operation_id(running_app, stored_household):
    """Each operation's first row of the access table."""
    return {
        get_operation_id(running_app, stored_household, endpoint): endpoint
        for endpoint in reversed(API_ENDPOINTS)
    }


@pytest.fixture
def sent_requests():
    return set()


def use_real_ids(fields, real_ids):
    """A random id would end every request at the access check."""
    if not isinstance(fields, dict):
        return fields
    return fields | {
        name: str(real_ids.get(to_snake(name), value))
        for name, value in fields.items()
        if UUID_PATTERN.fullmatch(str(value))
    }


def list_bodies(generated_body, valid_body):
    """Add a variant for each generated field, in which the others pass the domain's rules."""
    if not isinstance(generated_body, dict):
        return [generated_body]
    variants = [valid_body | {name: value} for name, value in generated_body.items()]
    return [generated_body, *variants]


@schema.parametrize()
@hypothesis.settings(
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ]
)
def test_response_conforms_to_the_document(
    case, app, household, endpoints_by_operation_id, sent_requests
):
    endpoint = endpoints_by_operation_id[case.operation.definition.raw["operationId"]]
    _view_name, path_ids = match_route(app, household, endpoint)
    case.path_parameters = use_real_ids(case.path_parameters, path_ids)
    case.query = use_real_ids(case.query, household.values)
    generated_body = use_real_ids(case.body, household.values)
    headers = {"Authorization": f"Bearer {household.clients[Actor.HOLDER].access_token}"}
    # The rate limits would otherwise refuse most cases before they reach the view.
    clear_redis(app)

    for body in list_bodies(generated_body, endpoint.build_json(household, Actor.HOLDER)):
        case.body = body
        request_key = repr((case.path_parameters, case.query, case.headers, body))
        if request_key not in sent_requests:
            sent_requests.add(request_key)
            case.call_and_validate(app=app, headers=headers, checks=CHECKS)
