"""Deadlines on real workers and beat, and what needs neither."""

import pytest

from tests.support.access import create_pass, post_face
from tests.support.deployment import wait_until


@pytest.fixture
def frozen_workers(deployment):
    for worker in deployment.server.workers.values():
        worker.freeze()


def test_open_during_a_call_needs_no_worker(deployment, resident, frozen_workers):
    call = deployment.start_call(resident)

    assert resident.client.post(f"{call.url}/open").json["state"] == "opened"
    wait_until(lambda: not deployment.is_panel_connected(call.external_id))


def test_door_opens_without_workers(resident, frozen_workers):
    assert resident.open_door().status_code == 200


def test_connected_phone_rings_without_workers(deployment, resident, app_socket, frozen_workers):
    call = deployment.start_call(resident)

    wait_until(lambda: "ringing" in app_socket.list_call_states(call.id))


def test_call_is_pushed_without_workers(deployment, resident, list_call_pushes, frozen_workers):
    deployment.start_call(resident)

    wait_until(list_call_pushes)


def test_socket_timer_is_acknowledged_without_workers(app_socket, frozen_workers):
    acknowledgements = []

    app_socket.emit("timer.start", lambda: acknowledgements.append("timer.start"))

    wait_until(lambda: acknowledgements)


def test_worker_announces_the_ring_timeout(deployment, resident, app_socket):
    call = deployment.start_call(resident)

    deployment.expire_calls()

    wait_until(lambda: "missed" in app_socket.list_call_states(call.id))


def test_worker_expires_a_pass(deployment, resident):
    pass_id = create_pass(resident.client, resident.address)["id"]

    deployment.run_query(
        "UPDATE guest_passes SET valid_to = now() WHERE id = %s RETURNING id", pass_id
    )

    statement = "SELECT state FROM guest_passes WHERE id = %s"
    wait_until(lambda: deployment.run_query(statement, pass_id) == ["expired"])


def test_worker_fails_an_overdue_face_enrolment(deployment, resident):
    face_id = post_face(resident.client, resident.door).json["id"]

    deployment.run_query(
        "UPDATE face_profiles SET expires_at = now() WHERE id = %s RETURNING id", face_id
    )

    statement = "SELECT state FROM face_profiles WHERE id = %s"
    wait_until(lambda: deployment.run_query(statement, face_id) == ["failed"])
