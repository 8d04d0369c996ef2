"""Request templates. A `{name}` stands for that value of the populated household."""

import json
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit
from uuid import UUID

from pydantic.alias_generators import to_camel

from kalitka.media.urls import build_media_url
from tests.support.actors import Actor

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
OPENAPI_OPERATIONS = {
    operation["operationId"]: operation
    for path_operations in OPENAPI_DOCUMENT["paths"].values()
    for operation in path_operations.values()
}


@dataclass(frozen=True)
class Endpoint:
    method: str
    url: str
    policy: dict[Actor, int]
    json: dict | None = None
    form: dict | None = None

    def __str__(self):
        return f"{self.method} {self.url}"

    def build_url(self, household, _actor):
        return self.url.format_map(household.values)

    def build_json(self, household, actor):
        token = "" if actor is Actor.ANONYMOUS else household.clients[actor].refresh_token
        return fill_fields(self.json, household.values | {"own_refresh_token": token})

    def send_request(self, household, actor):
        body = {"data": fill_fields(self.form, household.values)}
        if self.json:
            body = {"json": self.build_json(household, actor)}
        url = self.build_url(household, actor)
        return household.clients[actor].open(url, method=self.method, **body)


@dataclass(frozen=True)
class MediaEndpoint:
    """A URL signed for the actor's session, as if it had been issued while they had access."""

    resource_type: str
    resource_name: str
    file_path: str
    resource_policy: dict[Actor, int]

    method = "GET"

    def __str__(self):
        return f"GET /media/{self.resource_type}/{{{self.resource_name}}}/{self.file_path}"

    @property
    def policy(self):
        return self.resource_policy | {Actor.ANONYMOUS: 404}

    def build_url(self, household, actor):
        resource_id = UUID(household.values[self.resource_name])
        file_path = self.file_path.format_map(household.values)
        if actor is Actor.ANONYMOUS:
            unsigned_token = f"{UUID(household.values['session_id']).hex}.{resource_id.hex}"
            return f"/media/{self.resource_type}/{unsigned_token}/{file_path}"
        client = household.clients[actor]
        with client.application.app_context():
            session_id = client.caller.session_id
            return build_media_url(self.resource_type, resource_id, session_id, file_path)

    def send_request(self, household, actor):
        url = self.build_url(household, actor)
        return household.clients[Actor.ANONYMOUS].get(url, buffered=True)


def match_route(app, household, endpoint):
    path = urlsplit(endpoint.build_url(household, Actor.HOLDER)).path
    return app.url_map.bind("").match(path, endpoint.method)


def get_view_name(app, household, endpoint):
    view_name, _path_ids = match_route(app, household, endpoint)
    return view_name


def get_operation_id(app, household, endpoint):
    return to_camel(get_view_name(app, household, endpoint).rpartition(".")[2])


def fill_fields(fields, values):
    return fields and {
        name: value.format_map(values) if isinstance(value, str) else value
        for name, value in fields.items()
    }
