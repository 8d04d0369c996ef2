from contextlib import closing

import pytest

from tests.support.deployment import list_log_records, wait_for_event_delivery, wait_until
from tests.support.remote_devices import AppSocket


def count_webhooks(web):
    requests = list_log_records(web, event="request_finished", status=204)
    return sum(request["route"].startswith("/webhooks/") for request in requests)


@pytest.fixture(params=[0, 1], ids=["socket_on_0", "socket_on_1"])
def proxied_socket(request, deployment, resident):
    """Reconnect through the proxy until it chooses the instance at this index."""
    web = deployment.server.web[request.param]
    user_id = resident.client.get("/me").json["id"]

    def connect_to_instance():
        socket = AppSocket(resident.client)
        wait_until(lambda: socket.connection_count)
        if list_log_records(web, event="socket_connected", user_id=user_id):
            return socket
        socket.close()
        return None

    with closing(wait_until(connect_to_instance)) as socket:
        wait_for_event_delivery(socket)
        yield socket


@pytest.mark.parametrize("web_index", [0, 1], ids=["webhook_on_0", "webhook_on_1"])
def test_call_rings_whichever_instance_holds_the_socket(
    deployment, resident, proxied_socket, web_index
):
    web = deployment.server.web[web_index]
    initial_webhook_count = count_webhooks(web)

    def start_call_on_instance():
        call = deployment.start_call(resident)
        return call if count_webhooks(web) > initial_webhook_count else None

    call = wait_until(start_call_on_instance)

    wait_until(lambda: "ringing" in proxied_socket.list_call_states(call.id))


@pytest.mark.parametrize("proxied_socket", [0], indirect=True)
def test_app_moves_to_the_surviving_instance(deployment, resident, proxied_socket):
    deployment.server.web[0].kill()
    wait_until(lambda: proxied_socket.connection_count > 1)
    wait_for_event_delivery(proxied_socket)

    call = deployment.start_call(resident)

    wait_until(lambda: "ringing" in proxied_socket.list_call_states(call.id))
