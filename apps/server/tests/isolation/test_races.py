"""Access ends between a request's access check and its last step."""

from functools import partial

import pytest

from kalitka.authorization import caller
from kalitka.barrier import webhook_handlers as barrier_handlers
from kalitka.households.tasks import apply_contract_changes
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.events import BarrierAccessAttempted
from tests.support.actors import Actor
from tests.support.responses import read_error
from tests.support.webhooks import build_event, post_webhook, sign_event


@pytest.mark.parametrize(
    ("concurrent_request", "expected_status"),
    [("DELETE /family/{member_id}", 404), ("POST /calls/{call_id}/accept", 409)],
)
def test_video_answer_is_withheld_from_a_member_who_left_the_call(
    household, interleave_actions, concurrent_request, expected_status
):
    response, _ = interleave_actions(
        partial(household.send_request, "POST /calls/{call_id}/video", Actor.MEMBER),
        partial(household.send_request, concurrent_request),
        pause_after=(OperatorClient, "negotiate_call_video"),
    )

    assert response.status_code == expected_status


def test_unlink_during_a_door_command_is_not_a_server_error(household, interleave_actions):
    response, _ = interleave_actions(
        partial(household.send_request, "POST /doors/{door_id}/open", Actor.MEMBER),
        partial(household.send_request, "DELETE /accounts/{account_id}"),
        pause_after=(OperatorClient, "open_door"),
    )

    assert response.status_code < 500


@pytest.mark.parametrize(
    "endpoint_name", ["GET /me", "GET /faces", "PUT /device-token", "POST /accounts/link"]
)
def test_request_of_a_user_deleted_after_authentication_is_not_found(
    household, interleave_actions, endpoint_name
):
    response, _ = interleave_actions(
        partial(household.send_request, endpoint_name),
        partial(household.send_request, "DELETE /me"),
        pause_after=(caller, "authenticate_session"),
    )

    assert read_error(response) == (404, "not_found")


def test_webhook_that_conflicts_with_an_unlink_is_redelivered(
    household, anonymous_client, interleave_actions
):
    request = sign_event(build_event(household, BarrierAccessAttempted))

    response, _ = interleave_actions(
        partial(post_webhook, anonymous_client, request),
        partial(household.send_request, "DELETE /accounts/{account_id}"),
        pause_after=(barrier_handlers, "attribute_event"),
    )

    assert response.status_code == 503
    assert post_webhook(anonymous_client, request).status_code == 204


def test_owner_change_during_a_link_removes_the_household(
    stranger_client, simulator, contract, interleave_actions
):
    interleave_actions(
        partial(stranger_client.link_contract, contract),
        partial(simulator.change_owner, contract.contract_no),
        pause_after=(OperatorClient, "verify_contract"),
    )

    apply_contract_changes(contract.operator)

    assert stranger_client.list_items("/addresses") == []
