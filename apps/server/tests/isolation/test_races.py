"""Access ends between a request's access check and its last step."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from kalitka.authorization import caller
from kalitka.barrier import webhook_handlers as barrier_handlers
from kalitka.households.tasks import apply_contract_changes
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.events import BarrierAccessAttempted
from tests.support.access import read_error
from tests.support.actors import Actor
from tests.support.webhooks import build_event, post_webhook, sign_event


@pytest.fixture
def interleave_action(monkeypatch):
    """Run `action` in another thread, once, when the function `owner.name` returns."""

    def patch_function(owner, name, action):
        function = getattr(owner, name)

        def call_function_then_action(*args, **kwargs):
            monkeypatch.setattr(owner, name, function)
            result = function(*args, **kwargs)
            with ThreadPoolExecutor(1) as executor:
                executor.submit(action).result()
            return result

        monkeypatch.setattr(owner, name, call_function_then_action)

    return patch_function


@pytest.mark.parametrize(
    ("concurrent_request", "expected_status"),
    [("DELETE /family/{member_id}", 404), ("POST /calls/{call_id}/accept", 409)],
)
def test_video_answer_is_withheld_from_a_member_who_left_the_call(
    household, interleave_action, concurrent_request, expected_status
):
    action = partial(household.send_request, concurrent_request)
    interleave_action(OperatorClient, "negotiate_call_video", action)

    response = household.send_request("POST /calls/{call_id}/video", Actor.MEMBER)

    assert response.status_code == expected_status


def test_unlink_during_a_door_command_is_not_a_server_error(household, interleave_action):
    unlink_account = partial(household.send_request, "DELETE /accounts/{account_id}")
    interleave_action(OperatorClient, "open_door", unlink_account)

    response = household.send_request("POST /doors/{door_id}/open", Actor.MEMBER)

    assert response.status_code < 500


@pytest.mark.parametrize(
    "endpoint_name", ["GET /me", "GET /faces", "PUT /device-token", "POST /accounts/link"]
)
def test_request_of_a_user_deleted_after_authentication_is_not_found(
    household, interleave_action, endpoint_name
):
    interleave_action(caller, "authenticate_session", partial(household.send_request, "DELETE /me"))

    assert read_error(household.send_request(endpoint_name)) == (404, "not_found")


def test_webhook_that_conflicts_with_an_unlink_is_redelivered(
    household, anonymous_client, interleave_action
):
    unlink_account = partial(household.send_request, "DELETE /accounts/{account_id}")
    interleave_action(barrier_handlers, "attribute_event", unlink_account)
    request = sign_event(build_event(household, BarrierAccessAttempted))

    statuses = [post_webhook(anonymous_client, request).status_code for _ in range(2)]

    assert statuses == [503, 204]


def test_owner_change_during_a_link_removes_the_household(
    stranger_client, simulator, contract, interleave_action
):
    change_owner = partial(simulator.change_owner, contract.contract_no)
    interleave_action(OperatorClient, "verify_contract", change_owner)
    stranger_client.link_contract(contract)

    apply_contract_changes(contract.operator)

    assert stranger_client.list_items("/addresses") == []
