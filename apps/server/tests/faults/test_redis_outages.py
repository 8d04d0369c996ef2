from functools import partial

import limits
import pytest

from dev.push_stubs import StubResponse
from kalitka.auth.challenges import MAX_FAILED_ATTEMPT_COUNT
from kalitka.auth.routes import CODE_LIMIT_PER_CLIENT_ADDRESS
from tests.support.access import create_pass, revoke_pass
from tests.support.cameras import get_camera
from tests.support.concurrency import run_in_parallel
from tests.support.deployment import generate_phone, list_log_records, wait_until
from tests.support.devices import read_sms_code
from tests.support.remote_devices import RemoteDeviceClient
from tests.support.responses import read_error


@pytest.fixture
def stop_redis(deployment, stop_service):
    return partial(stop_service, deployment.infrastructure.redis)


@pytest.fixture
def web_client(deployment):
    """An anonymous client of one web instance."""
    return RemoteDeviceClient(deployment.server.web[0].url)


def test_doors_open_for_all_requests_that_meet_the_outage_together(resident, stop_redis):
    stop_redis()

    responses = run_in_parallel([resident.open_door] * 8)

    assert {response.status_code for response in responses} == {200}


def test_open_during_a_call_hangs_up_the_panel(deployment, resident, stop_redis):
    call = deployment.start_call(resident)
    stop_redis()

    assert resident.client.post(f"{call.url}/open").json["state"] == "opened"
    wait_until(lambda: not deployment.is_panel_connected(call.external_id))


def test_revocation_reaches_the_operator(deployment, resident, stop_redis):
    guest_pass = create_pass(resident.client, resident.address, type="door")
    stop_redis()

    revoke_pass(resident.client, guest_pass)

    assert guest_pass["code"] not in deployment.list_operator_codes()


def test_camera_snapshot_is_served_without_its_cache(resident, stop_redis):
    camera = get_camera(resident.client, group="personal")
    stop_redis()

    assert resident.client.get(camera["snapshotUrl"]).status_code == 200


def test_web_process_stays_ready(web_client, stop_redis):
    stop_redis()

    assert web_client.get("/health/ready").status_code == 200


def test_wrong_codes_still_lock_the_phone(deployment, web_client, stop_redis):
    phone = generate_phone()
    stop_redis()
    web_client.post("/auth/code", json={"phone": phone})
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        web_client.post("/auth/verify", json={"phone": phone, "code": "0"})

    code = read_sms_code(deployment.simulator, phone)
    response = web_client.post("/auth/verify", json={"phone": phone, "code": code})

    assert read_error(response) == (423, "sign_in_locked")


def test_code_requests_stay_limited_per_client_address(deployment, web_client):
    request_code = partial(
        web_client.post,
        "/auth/code",
        json={"phone": generate_phone()},
        headers={"X-Forwarded-For": "203.0.113.7"},
    )
    deployment.infrastructure.redis.freeze()
    for _ in range(limits.parse(CODE_LIMIT_PER_CLIENT_ADDRESS).amount):
        request_code()

    assert read_error(request_code()) == (429, "rate_limited")


def test_call_is_pushed_during_the_outage(deployment, resident, list_call_pushes, stop_redis):
    stop_redis()

    deployment.start_call(resident)

    wait_until(list_call_pushes)


def test_push_that_fails_during_a_short_outage_is_retried_afterwards(
    deployment, resident, list_call_pushes, push_server, stop_redis, monkeypatch
):
    monkeypatch.setattr(push_server, "push_response", StubResponse(503))
    stop_redis()
    deployment.start_call(resident)
    wait_until(list_call_pushes)

    deployment.restore()

    wait_until(lambda: len(list_call_pushes()) > 1)


def test_worker_that_holds_a_retry_keeps_working(
    deployment, resident, list_call_pushes, push_server, monkeypatch
):
    def start_call_with_push_retry(retry_after_seconds):
        """Return a function that counts the call's push attempts."""
        response = StubResponse(503, headers={"Retry-After": str(retry_after_seconds)})
        monkeypatch.setattr(push_server, "push_response", response)
        call_id = deployment.start_call(resident).id.encode()
        return lambda: sum(call_id in push.body for push in list_call_pushes())

    wait_until(start_call_with_push_retry(300))
    # The queue is ordered, so the worker holds the first call's retry when it runs this one.
    count_attempts = start_call_with_push_retry(0)
    wait_until(lambda: count_attempts() > 1)
    deployment.infrastructure.redis.kill()

    deployment.restore()

    count_attempts = start_call_with_push_retry(0)
    wait_until(lambda: count_attempts() > 1)


def test_app_reconnects_after_its_process_lost_the_subscription(deployment, app_socket, stop_redis):
    def count_losses():
        return len(list_log_records(deployment.server.web[0], event="event_subscription_lost"))

    initial_loss_count = count_losses()
    initial_connection_count = app_socket.connection_count
    stop_redis()
    wait_until(lambda: count_losses() > initial_loss_count)

    deployment.restore()

    wait_until(lambda: app_socket.connection_count > initial_connection_count)
