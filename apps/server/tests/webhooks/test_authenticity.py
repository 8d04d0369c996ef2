from dataclasses import replace
from datetime import timedelta
from functools import partial

from kalitka.core.clock import get_current_time
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import DoorStatusChanged
from tests.support.actors import Actor
from tests.support.concurrency import run_in_parallel
from tests.support.storage import clear_database, dump_database, list_changed_tables, load_dump
from tests.support.webhooks import build_event, post_webhook, sign_event

OVER_TOLERANCE = timedelta(minutes=5, seconds=2)


def build_forgeries(event):
    request = sign_event(event)
    stale_request = sign_event(event, sent_at=get_current_time() - OVER_TOLERANCE)
    current_timestamp = {"webhook-timestamp": request.headers["webhook-timestamp"]}
    return {
        "unsigned": replace(request, headers={}),
        "malformed_signature": replace(
            request, headers=request.headers | {"webhook-signature": "v1,é"}
        ),
        "other_operators_secret": replace(
            sign_event(event, OperatorId.OP_B), operator=OperatorId.OP_A
        ),
        "stale": stale_request,
        "postdated": sign_event(event, sent_at=get_current_time() + OVER_TOLERANCE),
        "changed_timestamp": replace(request, headers=stale_request.headers | current_timestamp),
        "changed_id": replace(request, headers=request.headers | {"webhook-id": "other"}),
        "changed_body": replace(request, body=f"{request.body} "),
    }


def test_signed_webhook_takes_effect(app, anonymous_client, event):
    dump = dump_database(app)

    response = post_webhook(anonymous_client, sign_event(event))

    assert response.status_code == 204
    assert list_changed_tables(app, dump) - {"webhook_receipts", "call_webhook_states"}


def test_forged_webhook_changes_nothing(app, anonymous_client, event):
    dump = dump_database(app)

    statuses = {
        name: post_webhook(anonymous_client, request).status_code
        for name, request in build_forgeries(event).items()
    }

    assert statuses == dict.fromkeys(statuses, 401)
    assert list_changed_tables(app, dump) == set()


def test_replayed_webhook_changes_nothing(app, anonymous_client, event):
    request = sign_event(event)
    dump = dump_database(app)
    post_webhook(anonymous_client, request)
    # Undoing all but the receipt makes a second application visible for idempotent events too.
    dump["webhook_receipts"] = dump_database(app)["webhook_receipts"]
    clear_database(app)
    load_dump(app, dump)

    response = post_webhook(anonymous_client, request)

    assert response.status_code == 204
    assert list_changed_tables(app, dump) == set()


def test_parallel_deliveries_are_processed_once(app, household, socket_events):
    request = sign_event(build_event(household, DoorStatusChanged))

    run_in_parallel([partial(post_webhook, app.test_client(), request) for _ in range(4)])

    assert socket_events.list_changed_resources(household.clients[Actor.HOLDER]) == ["addresses"]
