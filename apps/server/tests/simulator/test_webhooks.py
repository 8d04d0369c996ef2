import pytest


@pytest.mark.parametrize(("status", "expected_count"), [(204, 1), (422, 1), (429, 2), (503, 2)])
def test_only_a_temporary_failure_is_retried(
    simulator, contract, webhook_stub, status, expected_count
):
    webhook_stub.status = status
    simulator.detect_camera_event(contract.contract_no, "parking")

    simulator.retry_webhooks()

    assert len(webhook_stub.events) == expected_count


def test_late_retry_has_a_fresh_signature(simulator, contract, webhook_stub, advance_clock):
    webhook_stub.status = 503
    simulator.set_camera_status(contract.contract_no, "parking", online=False)
    webhook_stub.status = 204
    advance_clock(hours=1)

    simulator.retry_webhooks()

    assert [delivery.status for delivery in simulator.list_webhooks()] == [204]
