import base64
import json
from datetime import datetime, timedelta

import pytest

from kalitka.core.clock import get_current_time
from kalitka.integrations.operator import events
from kalitka.integrations.operator.schemas import JPEG_SIGNATURE
from tests.support.actors import Actor
from tests.support.webhooks import build_event, post_webhook, sign_body, sign_event

MALFORMED_VALUES = [None, -1, "", "a\x00", "\ud800", "a" * 201, [], {}, "9999-12-31T23:59:59-23:59"]


def post_fields(client, event, **fields):
    return post_webhook(client, sign_body(json.dumps(event.model_dump(mode="json") | fields)))


def test_malformed_field_never_causes_a_server_error(anonymous_client, event):
    statuses = {
        post_fields(anonymous_client, event, **{name: value}).status_code
        for name in event.model_dump()
        for value in MALFORMED_VALUES
    }

    assert statuses <= {204, 422}


@pytest.mark.parametrize(
    "body", ["", "{", "[]", '{"type": "door.unknown"}', pytest.param("[" * 50_000, id="nested")]
)
def test_malformed_body_is_refused(anonymous_client, body):
    assert post_webhook(anonymous_client, sign_body(body)).status_code == 422


def test_body_over_one_mebibyte_is_refused(anonymous_client):
    assert post_webhook(anonymous_client, sign_body(" " * (1024**2 + 1))).status_code == 413


@pytest.mark.parametrize(
    ("image", "expected_status"),
    [
        pytest.param(JPEG_SIGNATURE.ljust(512 * 1024), 204, id="at_limit"),
        pytest.param(JPEG_SIGNATURE.ljust(512 * 1024 + 1), 422, id="over_limit"),
        pytest.param(b"<svg/>", 422, id="not_jpeg"),
    ],
)
def test_image_must_be_a_jpeg_within_512_kibibytes(
    anonymous_client, household, image, expected_status
):
    event = build_event(household, events.CallStarted)

    response = post_fields(anonymous_client, event, snapshot=base64.b64encode(image).decode())

    assert response.status_code == expected_status


def test_overlong_webhook_id_is_refused(anonymous_client, household):
    request = sign_event(build_event(household, events.DoorStatusChanged), webhook_id="a" * 201)

    assert post_webhook(anonymous_client, request).status_code == 422


@pytest.mark.parametrize(
    ("event_class", "path"),
    [(events.DoorOpened, "/door-log"), (events.BarrierAccessAttempted, "/barrier-log")],
)
def test_far_future_event_is_logged_at_its_receipt(anonymous_client, household, event_class, path):
    now = get_current_time()
    event = build_event(household, event_class, occurred_at=now + timedelta(days=365))

    post_webhook(anonymous_client, sign_event(event))

    newest_entry = household.clients[Actor.HOLDER].list_items(path)[0]
    assert datetime.fromisoformat(newest_entry["at"]) == now


def test_far_future_status_does_not_block_later_ones(anonymous_client, household):
    next_year = get_current_time() + timedelta(days=365)
    offline_event = build_event(household, events.DoorStatusChanged, occurred_at=next_year)
    post_webhook(anonymous_client, sign_event(offline_event))

    online_event = build_event(household, events.DoorStatusChanged, online=True)
    post_webhook(anonymous_client, sign_event(online_event))

    address = household.clients[Actor.HOLDER].list_items("/addresses")[0]
    assert all(door["online"] for door in address["doors"])
