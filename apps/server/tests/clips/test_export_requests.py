from datetime import timedelta
from functools import partial

import pytest

from kalitka.clips.processing import process_export
from kalitka.clips.service import MAX_QUEUED_EXPORT_COUNT, QUEUE_TIMEOUT
from kalitka.core.clock import get_current_time
from tests.support.cameras import post_export
from tests.support.concurrency import run_in_parallel
from tests.support.responses import read_error


@pytest.fixture(autouse=True)
def stopped_worker(monkeypatch):
    monkeypatch.setattr(process_export, "apply_async", lambda *_args, **_options: None)


@pytest.fixture
def request_export(holder_client, floor_camera, past_minute):
    return partial(post_export, holder_client, floor_camera, past_minute)


@pytest.fixture
def full_queue(request_export):
    for index in range(MAX_QUEUED_EXPORT_COUNT):
        request_export(duration_seconds=index + 1)


def test_ten_minute_export_is_queued(request_export):
    response = request_export(duration_seconds=600)

    assert (response.status_code, response.json["state"]) == (201, "queued")


@pytest.mark.parametrize(
    ("age", "duration_seconds", "expected_fields"),
    [
        (timedelta(hours=1), 601, {"to": "range_too_long"}),
        (timedelta(hours=1), -60, {"to": "range_reversed"}),
        (timedelta(hours=1), 0, {"to": "range_reversed"}),
        (timedelta(minutes=1), 300, {"to": "range_in_future"}),
        (timedelta(days=7, seconds=1), 60, {"from": "range_outside_retention"}),
    ],
)
def test_invalid_range_is_refused(
    holder_client, floor_camera, age, duration_seconds, expected_fields
):
    response = post_export(holder_client, floor_camera, get_current_time() - age, duration_seconds)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


def test_repeated_request_returns_the_same_export(request_export):
    first_response = request_export(duration_seconds=60)

    assert request_export(duration_seconds=60).json == first_response.json


def test_export_over_the_queue_limit_is_refused(request_export, full_queue):
    response = request_export(duration_seconds=60)

    assert read_error(response) == (409, "export_limit_reached")


def test_parallel_requests_cannot_exceed_the_queue_limit(holder_client, request_export):
    run_in_parallel([partial(request_export, duration_seconds=index + 1) for index in range(8)])

    assert len(holder_client.list_items("/exports")) == MAX_QUEUED_EXPORT_COUNT


def test_queue_limit_is_per_user(neighbour_client, floor_camera, past_minute, full_queue):
    assert post_export(neighbour_client, floor_camera, past_minute, 60).status_code == 201


def test_timed_out_exports_free_the_queue(request_export, full_queue, advance_clock):
    advance_clock(seconds=QUEUE_TIMEOUT.total_seconds())

    assert request_export(duration_seconds=60).status_code == 201


def test_exports_are_listed_newest_first(holder_client, request_export):
    older_export = request_export(duration_seconds=10).json
    newer_export = request_export(duration_seconds=20).json

    assert holder_client.list_items("/exports") == [newer_export, older_export]


def test_member_cannot_export_an_unshared_camera(member_client, floor_camera, past_minute):
    assert post_export(member_client, floor_camera, past_minute, 60).status_code == 404


def test_export_is_hidden_from_the_rest_of_the_family(
    holder_client, member_client, member_camera, past_minute
):
    export = post_export(holder_client, member_camera, past_minute, 60).json

    assert member_client.get(f"/exports/{export['id']}").status_code == 404


def test_revoked_member_lists_no_exports(member_client, member_camera, past_minute, revoke_member):
    post_export(member_client, member_camera, past_minute, 60)

    revoke_member()

    assert member_client.list_items("/exports") == []
