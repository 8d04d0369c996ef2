import pytest

from tests.support.access_table import API_ENDPOINTS
from tests.support.actors import Actor
from tests.support.endpoints import OPENAPI_DOCUMENT, OPENAPI_OPERATIONS, get_operation_id
from tests.support.responses import read_error
from tests.support.sdp import VIDEO_OFFER

BOUNDING_KEYWORDS = {
    "string": {"maxLength", "enum", "format"},
    "array": {"maxItems"},
    "integer": {"maximum"},
    "number": {"maximum"},
}


def walk_schema(schema):
    yield schema
    children = [*schema.get("anyOf", []), *schema.get("properties", {}).values()]
    if "items" in schema:
        children.append(schema["items"])
    if "$ref" in schema:
        children.append(OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    for child in children:
        yield from walk_schema(child)


def list_input_schemas(operation):
    bodies = operation.get("requestBody", {}).get("content", {}).values()
    inputs = [*operation["parameters"], *bodies]
    return [schema for entry in inputs for schema in walk_schema(entry["schema"])]


def is_bounded(schema):
    keywords = BOUNDING_KEYWORDS.get(schema.get("type"))
    return keywords is None or bool(keywords & schema.keys())


def is_paged(app, household, endpoint):
    operation = OPENAPI_OPERATIONS[get_operation_id(app, household, endpoint)]
    return any(parameter["name"] == "limit" for parameter in operation["parameters"])


def test_every_input_has_a_documented_bound():
    unbounded_inputs = [
        (operation_id, schema)
        for operation_id, operation in OPENAPI_OPERATIONS.items()
        for schema in list_input_schemas(operation)
        if not is_bounded(schema)
    ]

    assert unbounded_inputs == []


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param("{}".ljust(64 * 1024 + 1), (413, "request_entity_too_large"), id="too_large"),
        pytest.param("[" * 60_000, (400, "bad_request"), id="deeply_nested"),
        pytest.param("9" * 60_000, (400, "bad_request"), id="overlong_number"),
        pytest.param(b'{"name": "\xff"}', (400, "bad_request"), id="not_utf8"),
        pytest.param("[]", (422, "invalid_input"), id="array"),
        pytest.param("null", (422, "invalid_input"), id="null"),
    ],
)
def test_every_operation_refuses_a_malformed_body(household, body, expected_error):
    responses = [
        household.clients[Actor.HOLDER].open(
            endpoint.build_url(household, Actor.HOLDER),
            method=endpoint.method,
            data=body,
            content_type="application/json",
        )
        for endpoint in API_ENDPOINTS
        if endpoint.json
    ]

    assert {read_error(response) for response in responses} == {expected_error}


def test_body_of_64_kibibytes_is_accepted(stranger_client):
    body = "{}".ljust(64 * 1024)

    response = stranger_client.patch("/me", data=body, content_type="application/json")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("query", "expected_status"),
    [
        ({"limit": 100}, 200),
        ({"limit": 101}, 422),
        ({"limit": 0}, 422),
        ({"cursor": "not-a-cursor"}, 422),
    ],
    ids=str,
)
def test_every_paged_list_validates_its_query(app, household, query, expected_status):
    paths = {
        endpoint.build_url(household, Actor.HOLDER).partition("?")[0]
        for endpoint in API_ENDPOINTS
        if is_paged(app, household, endpoint)
    }

    responses = [household.clients[Actor.HOLDER].get(path, query_string=query) for path in paths]

    assert {response.status_code for response in responses} == {expected_status}


@pytest.mark.parametrize(("length", "expected_status"), [(32 * 1024, 200), (32 * 1024 + 1, 422)])
def test_sdp_is_limited_to_32_kibibytes(household, length, expected_status):
    url = f"/calls/{household.values['call_id']}/video"
    body = {"sdp": VIDEO_OFFER["sdp"].ljust(length)}

    assert household.clients[Actor.HOLDER].post(url, json=body).status_code == expected_status


def test_overlong_text_is_named_with_its_error_type(stranger_client):
    response = stranger_client.patch("/me", json={"name": "a" * 61})

    assert response.json["fields"] == {"name": "string_too_long"}


def test_unsupported_method_lists_the_allowed_ones(anonymous_client):
    response = anonymous_client.put("/auth/code")

    assert read_error(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"OPTIONS", "POST"}
