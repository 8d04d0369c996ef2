"""The logs and metrics of the production processes."""

from dev.push_stubs import StubResponse
from dev.simulator.schemas import OperatorMode
from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import TaskQueue
from tests.support.access import create_pass
from tests.support.deployment import list_log_records, read_metric, wait_until
from tests.support.doors import open_door


def test_every_log_line_is_a_json_record(deployment):
    for service in deployment.server.services:
        for record in list_log_records(service):
            assert {"event", "level", "timestamp"} <= record.keys()


def test_response_header_identifies_the_log_line(deployment, resident):
    web = deployment.server.web[0]

    request_id = resident.client.pin_to(web).get("/addresses").headers["X-Request-Id"]

    [record] = list_log_records(web, event="request_finished", request_id=request_id)
    assert (record["method"], record["route"], record["status"]) == ("GET", "/addresses", 200)


def test_task_logs_the_id_of_the_request_that_caused_it(
    deployment, resident, push_server, monkeypatch
):
    worker = deployment.server.workers[TaskQueue.CALLS]
    resident.client.put("/device-token", json={"platform": "android", "pushToken": "push"})
    call = deployment.start_call(resident)
    monkeypatch.setattr(push_server, "push_response", StubResponse(503))

    request_id = resident.client.post(f"{call.url}/decline").headers["X-Request-Id"]

    records = wait_until(lambda: list_log_records(worker, request_id=request_id))
    assert records[0]["task"] == "kalitka.calls.pushes.push_call_ended"


def test_metrics_are_refused_to_a_proxied_request(deployment, resident):
    client = resident.client.pin_to(deployment.server.web[0])

    assert client.get("/metrics", headers={"X-Forwarded-For": "203.0.113.7"}).status_code == 404


def test_ring_latency_is_observed(deployment, resident):
    def count_rings():
        name = "kalitka_ring_latency_seconds_count"
        return sum(read_metric(web, name, operator="opA") for web in deployment.server.web)

    initial_count = count_rings()

    deployment.start_call(resident)

    assert count_rings() == initial_count + 1


def test_door_opens_are_summed_over_the_processes_of_an_instance(deployment, resident):
    web = deployment.server.web[0]
    client = resident.client.pin_to(web)
    initial_count = read_metric(web, "kalitka_door_opens_total", result="opened")

    open_door(client, resident.door)
    web.kill_children()
    web.wait_until_ready()
    open_door(client, resident.door)

    assert read_metric(web, "kalitka_door_opens_total", result="opened") == initial_count + 2


def test_push_failure_is_counted(deployment, resident, list_call_pushes, push_server, monkeypatch):
    monkeypatch.setattr(push_server, "push_response", StubResponse(403))

    deployment.start_call(resident)

    name = "kalitka_push_failures_total"
    labels = {"platform": "android", "kind": "call", "reason": "refused"}
    wait_until(lambda: any(read_metric(web, name, **labels) for web in deployment.server.web))


def test_unconfirmed_credentials_are_counted_without_a_worker(deployment, resident):
    def count_credentials():
        web = deployment.server.web[0]
        return read_metric(web, "kalitka_unconfirmed_credentials", operator="opA")

    wait_until(lambda: count_credentials() == 0)
    deployment.server.workers[TaskQueue.DEFAULT].freeze()
    deployment.simulator.set_mode(OperatorId.OP_A, OperatorMode.DOWN)

    create_pass(resident.client, resident.address, type="both")

    assert count_credentials() == 2
